import { useState } from 'react';

import { useServices, type ImageSource, type PickedImage } from '../../../services';
import { encodeProofImage } from './encodeProofImage';
import { NO_EDIT, type ImageEdit } from './geometry';
import { useRecoverablePicker } from './pickerRecovery';

/** Every edit starts from `originalUri`, so a crop keeps full resolution and can be undone. */
type Selection = {
  originalUri: string;
  unedited: PickedImage;
  edit: ImageEdit;
  output: PickedImage;
};

type PickerFailure = 'pickerFailed' | 'unreadable';

function createSelection(image: PickedImage, originalUri = image.uri): Selection {
  return { originalUri, unedited: image, edit: NO_EDIT, output: image };
}

/** Picks, edits and encodes an image, and passes each finished file to `onChange`. */
export function useProofSelection(
  initialImage: PickedImage | null,
  onChange: (image: PickedImage) => void,
) {
  const { fileStorage } = useServices();
  const [selection, setSelection] = useState(initialImage && createSelection(initialImage));
  const [failure, setFailure] = useState<PickerFailure>();
  const [deniedSource, setDeniedSource] = useState<ImageSource>();
  const [isBusy, setIsBusy] = useState(false);

  async function runTask(task: () => Promise<void>, failureOnError: PickerFailure) {
    setIsBusy(true);
    setFailure(undefined);
    await task().catch(() => setFailure(failureOnError));
    setIsBusy(false);
  }

  function commitSelection(nextSelection: Selection) {
    setSelection(nextSelection);
    onChange(nextSelection.output);
  }

  const selectImage = (uri: string) =>
    runTask(async () => {
      commitSelection(createSelection(await encodeProofImage(uri, NO_EDIT, fileStorage), uri));
    }, 'unreadable');

  const launchPicker = useRecoverablePicker(selectImage);

  const pickImage = (source: ImageSource) =>
    runTask(async () => {
      const result = await launchPicker(source);
      setDeniedSource(result.status === 'denied' ? source : undefined);
      if (result.status === 'picked') await selectImage(result.image.uri);
    }, 'pickerFailed');

  const applyEdit = (edit: ImageEdit) =>
    runTask(async () => {
      if (!selection) return;
      const output = await encodeProofImage(selection.originalUri, edit, fileStorage);
      commitSelection({ ...selection, edit, output });
    }, 'unreadable');

  return { selection, failure, deniedSource, isBusy, pickImage, applyEdit };
}
