import { useState } from 'react';

/** Holds a sheet's visibility: `<ConfirmSheet {...sheet.props} />`, opened by `sheet.open`. */
export function useSheet() {
  const [isVisible, setIsVisible] = useState(false);
  const open = () => setIsVisible(true);
  const close = () => setIsVisible(false);
  return { open, close, props: { isVisible, onClose: close } };
}
