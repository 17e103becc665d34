export { usePickerRecovery } from './pickerRecovery';
export { ProofImage } from './ProofImage';
export { ProofPicker } from './ProofPicker';
export { UPLOAD_OPTIONS } from './uploadOptions';
