import { useEffect, useEffectEvent, useImperativeHandle, useState, type Ref } from 'react';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { durations, ThemeOverride } from '../../theme';
import { DiscardPrompt } from './DiscardPrompt';
import { SheetPanel, type SheetContentProps } from './SheetPanel';
import type { SheetHandle } from './useSheet';

export interface SheetProps extends SheetContentProps {
  isVisible: boolean;
  /** Called once the sheet has slid out, after the user or `ref` has dismissed it. */
  onClose: () => void;
  /** The sheet holds unsaved input, so the user is asked before it closes. */
  isDirty?: boolean;
  ref?: Ref<SheetHandle>;
}

/** A bottom sheet. Its children are mounted only while it is visible. */
export function Sheet({ isVisible, ...props }: SheetProps) {
  return isVisible ? <SheetModal {...props} /> : null;
}

function SheetModal({ isDirty, onClose, ref, footer, ...props }: Omit<SheetProps, 'isVisible'>) {
  const [isPromptShown, setIsPromptShown] = useState(false);
  const [isClosing, setIsClosing] = useState(false);
  const dismiss = useReducedMotion() ? () => onClose() : () => setIsClosing(true);
  const requestClose = isDirty ? () => setIsPromptShown(true) : dismiss;
  useImperativeHandle(ref, () => ({ dismiss }));

  // If `onClose` leaves the sheet visible, it slides back in.
  const finishClosing = useEffectEvent(() => {
    setIsClosing(false);
    onClose();
  });

  useEffect(() => {
    if (!isClosing) return;
    const timer = setTimeout(() => finishClosing(), durations.normal);
    return () => clearTimeout(timer);
  }, [isClosing]);

  const prompt = <DiscardPrompt onDiscard={dismiss} onCancel={() => setIsPromptShown(false)} />;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={requestClose}
    >
      <ThemeOverride value={null}>
        <SheetPanel
          {...props}
          footer={isPromptShown ? prompt : footer}
          isClosing={isClosing}
          onRequestClose={requestClose}
        />
      </ThemeOverride>
    </Modal>
  );
}
