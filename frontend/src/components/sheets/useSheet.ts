import { useRef, useState } from 'react';

export interface SheetHandle {
  dismiss: () => void;
}

/** Holds a sheet's visibility: `<ConfirmSheet {...sheet.props} />`, opened by `sheet.open`. */
export function useSheet() {
  const [isVisible, setIsVisible] = useState(false);
  const open = () => setIsVisible(true);
  const close = () => setIsVisible(false);
  return { open, close, props: { isVisible, onClose: close } };
}

/** `dismissSheet` slides out the sheet that has `sheetRef`, which then calls its `onClose`. */
export function useSheetRef() {
  const sheetRef = useRef<SheetHandle>(null);
  return { sheetRef, dismissSheet: () => sheetRef.current?.dismiss() };
}
