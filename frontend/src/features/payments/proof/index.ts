export { usePickerRecovery } from './pickerRecovery';
export { ProofImage } from './ProofImage';
export { ProofPicker } from './ProofPicker';
export { ProofThumbnail, ProofThumbnailButton } from './ProofThumbnail';
export { UPLOAD_OPTIONS } from './uploadOptions';
