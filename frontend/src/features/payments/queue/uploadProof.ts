import { getData, isApiError, type ApiClient, type ContributionDetail } from '../../../api';
import type { FileStorage } from '../../../services';
import { UPLOAD_OPTIONS } from '../proof/uploadOptions';
import type { QueuedProof } from './proofStorage';

type UploadResult =
  { status: 'sent'; contribution: ContributionDetail } | { status: 'refused'; refusalCode: string };

type UploadContext = { api: ApiClient; fileStorage: FileStorage; signal: AbortSignal };

/** Makes one attempt. Rejects if the same upload can succeed later, which includes a 401. */
export async function uploadProof(
  {
    id,
    contributionId,
    amountMinor,
    paidDate,
    method,
    reference,
    image: { fileName },
  }: QueuedProof,
  { api, fileStorage, signal }: UploadContext,
): Promise<UploadResult> {
  const image = await fileStorage
    .createUploadPart(fileStorage.getFileUri(fileName))
    .catch(() => null);
  if (!image) return { status: 'refused', refusalCode: 'image_missing' };

  try {
    const contribution = await getData(
      api.POST('/contributions/{id}/payments', {
        ...UPLOAD_OPTIONS,
        params: { path: { id: contributionId } },
        body: { id, amountMinor, paidDate, method, reference, image },
        signal,
      }),
    );
    return { status: 'sent', contribution };
  } catch (error) {
    if (!isApiError(error) || error.isTransient || error.status === 401) throw error;
    return { status: 'refused', refusalCode: error.code };
  }
}
