import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing, type ColorName } from '../../theme';
import { Row } from '../layout/Flex';
import { Text } from '../text/Text';

interface DetailRowProps {
  label: string;
  value?: string;
  valueColor?: ColorName;
  /** Shown before the value, for example a Badge. */
  accessory?: ReactNode;
}

export function DetailRow({ label, value, valueColor, accessory }: DetailRowProps) {
  return (
    <Row wrap style={styles.row}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Row justify="flex-end" style={styles.value}>
        {accessory}
        {value ? (
          <Text variant="bodyStrong" color={valueColor}>
            {value}
          </Text>
        ) : null}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, paddingVertical: 11, rowGap: spacing.xxs },
  value: { flexGrow: 1, flexShrink: 1 },
});
