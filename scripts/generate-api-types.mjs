import { writeFile } from 'node:fs/promises';

import openapiTypescript, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import ts from 'typescript';

const SPECIFICATION_URL = new URL('../backend/api/openapi.yaml', import.meta.url);
const OUTPUT_URL = new URL('../frontend/src/api/schema.ts', import.meta.url);

const nodes = await openapiTypescript(SPECIFICATION_URL, {
  rootTypes: true,
  rootTypesNoSchemaPrefix: true,
  transform: (schema) =>
    schema.format === 'binary' ? ts.factory.createTypeReferenceNode('Blob') : undefined,
});

await writeFile(OUTPUT_URL, COMMENT_HEADER + astToString(nodes));
