import { useErrorMessage } from '../../api';
import { Notice } from './Notice';

/** Explains a failed request. Renders nothing while `error` is null or undefined. */
export function ErrorNotice({ error }: { error: unknown }) {
  const getErrorMessage = useErrorMessage();
  return error ? <Notice tone="danger" message={getErrorMessage(error)} /> : null;
}
