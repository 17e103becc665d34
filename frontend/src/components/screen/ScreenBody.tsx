import { useContext, type PropsWithChildren } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing, type SpacingName } from '../../theme';
import { FooterHeightContext, useScrollProps } from './useScrollProps';

export interface ScreenBodyProps extends PropsWithChildren {
  gap?: SpacingName;
  /** Enables pull to refresh. The spinner shows until the returned promise settles. */
  onRefresh?: () => unknown;
  /** Extra height below the focused field to keep above the keyboard. */
  keyboardClearance?: number;
}

/** Scrolling content with gutters. It keeps the focused field above the keyboard and the footer. */
export function ScreenBody({
  gap = 'md',
  onRefresh,
  keyboardClearance = 0,
  children,
}: ScreenBodyProps) {
  const { contentContainerStyle, ...scrollProps } = useScrollProps(onRefresh);
  const footerHeight = useContext(FooterHeightContext);
  return (
    <KeyboardAwareScrollView
      {...scrollProps}
      bottomOffset={footerHeight + keyboardClearance + spacing.xxl}
      contentContainerStyle={[contentContainerStyle, { gap: spacing[gap] }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
