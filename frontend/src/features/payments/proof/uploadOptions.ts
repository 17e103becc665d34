import { fetchUpload } from '../../../api';

function serializeForm(body: Record<string, string | number | Blob>): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(body)) {
    form.append(name, typeof value === 'number' ? String(value) : value);
  }
  return form;
}

/** The options of a multipart request that carries an image. */
export const UPLOAD_OPTIONS = { bodySerializer: serializeForm, fetch: fetchUpload };
