import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { createStyles, spacing } from '../../theme';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { Column } from '../layout/Flex';
import { FontScaleProvider } from '../text/FontScaleProvider';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { FooterHeightContext, useBottomInset } from './useScrollProps';

interface ScreenProps extends Partial<ScreenHeaderProps>, ScreenBodyProps {
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the child is a virtualized list, and give that list `useScrollProps()`. */
  isScrollable?: boolean;
}

/** A page. With a `title` it has a header, and a banner below it while the device is offline. */
export function Screen({
  title,
  leading,
  onBack,
  trailing,
  footer,
  isScrollable = true,
  ...bodyProps
}: ScreenProps) {
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={styles.screen}>
      {title !== undefined && (
        <FontScaleProvider area="header">
          <ScreenHeader title={title} leading={leading} onBack={onBack} trailing={trailing} />
          <OfflineBanner style={styles.banner} />
        </FontScaleProvider>
      )}
      <FooterHeightContext value={footer ? footerHeight : 0}>
        {isScrollable ? <ScreenBody {...bodyProps} /> : <Column fill>{bodyProps.children}</Column>}
      </FooterHeightContext>
      {footer ? (
        <KeyboardStickyView offset={{ opened: paddingBottom - spacing.md }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom }]}
          >
            <FontScaleProvider area="footer">{footer}</FontScaleProvider>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingTop: 14,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
