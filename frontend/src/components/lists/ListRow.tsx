import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, type ColorName } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { Chevron } from '../graphics/Icon';
import { Column, Row } from '../layout/Flex';
import { Text } from '../text/Text';

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  /** A small uppercase line above the title. */
  overline?: string;
  /** A string is set as a muted caption. */
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Ends the title's line, which leaves the subtitle the full width. */
  titleAccessory?: ReactNode;
  /** Static content at the end of the row. */
  trailing?: ReactNode;
  /** A control at the end of the row, outside the area that `onPress` covers. */
  action?: ReactNode;
  /** Defaults to true for a pressable row with nothing else at its end. */
  hasChevron?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  testID?: string;
}

export function ListRow({
  title,
  titleColor,
  overline,
  subtitle,
  leading,
  titleAccessory,
  trailing,
  action,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && !action && !titleAccessory,
  accessibilityLabel,
  testID,
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <Column fill gap="xxs">
        {overline ? <Text variant="label">{overline}</Text> : null}
        <Row justify="space-between">
          <Text variant="bodyStrong" color={titleColor}>
            {title}
          </Text>
          {titleAccessory}
        </Row>
        {subtitle ? (
          <Column align={typeof subtitle === 'string' ? 'stretch' : 'flex-start'} gap="xs">
            {typeof subtitle === 'string' ? (
              <Text variant="caption" color="textMuted">
                {subtitle}
              </Text>
            ) : (
              subtitle
            )}
          </Column>
        ) : null}
      </Column>
      {trailing}
      {hasChevron && <Chevron />}
    </>
  );
  return (
    <Row testID={testID}>
      {onPress ? (
        <Touchable onPress={onPress} aria-label={accessibilityLabel} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View
          accessible={Boolean(accessibilityLabel)}
          aria-label={accessibilityLabel}
          style={styles.content}
        >
          {content}
        </View>
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: 11,
  },
});
