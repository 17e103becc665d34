import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing, type Tone } from '../../theme';
import { Button, type ButtonProps } from '../buttons/Button';
import type { IconComponent } from '../graphics/Icon';
import { IconTile } from '../graphics/IconTile';
import { RoundRing } from '../graphics/RoundRing';
import { Column } from '../layout/Flex';
import { Text } from '../text/Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconComponent;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
}

/** Below this window height a smaller ring keeps the next step in view. */
const SHORT_WINDOW_HEIGHT = 700;

export function EmptyState({
  icon,
  title,
  message,
  tone = 'brand',
  action,
  children,
}: EmptyStateProps) {
  const { height, fontScale } = useWindowDimensions();
  const isShort = height / fontScale < SHORT_WINDOW_HEIGHT;
  return (
    <Column
      gap={isShort ? 'sm' : 'lg'}
      align="center"
      style={[styles.container, isShort && styles.shortContainer]}
    >
      <RoundRing size={isShort ? 72 : 112} roundCount={8} ownRounds={tone === 'brand' ? [1] : []}>
        <IconTile icon={icon} tone={tone} size={isShort ? 46 : 72} isRound />
      </RoundRing>
      <Column gap="xs" style={styles.text}>
        <Text variant="title" align="center" role="heading">
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color="textMuted" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button size="medium" style={styles.action} {...action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.xl, paddingBottom: spacing.md, paddingHorizontal: spacing.md },
  shortContainer: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  action: { minWidth: 160 },
  text: { alignSelf: 'stretch', paddingTop: spacing.xs },
});
