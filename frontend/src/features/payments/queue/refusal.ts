import { ApiError, getErrorMessage, type ApiErrorCode } from '../../../api';
import type { Translator } from '../../../i18n';
import type { QueuedProof } from './proofStorage';

/** Refusals that no change to the form can resolve. */
const UNFIXABLE_CODES: readonly string[] = [
  'already_handled',
  'committee_closed',
  'contribution_auto_confirmed',
  'forbidden',
  'id_conflict',
  'not_found',
] satisfies ApiErrorCode[];

export function isFixable({ refusalCode }: QueuedProof): boolean {
  return refusalCode !== undefined && !UNFIXABLE_CODES.includes(refusalCode);
}

export function getRefusalMessage({ refusalCode }: QueuedProof, t: Translator): string {
  if (refusalCode === 'image_missing') return t('payments.queue.imageMissing');
  if (refusalCode === 'already_handled') return t('payments.queue.alreadyHandled');
  const code = refusalCode as ApiErrorCode;
  return getErrorMessage(new ApiError({ code, message: `Upload refused with ${code}` }), t);
}
