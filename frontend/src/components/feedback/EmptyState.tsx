import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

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

export function EmptyState({
  icon,
  title,
  message,
  tone = 'brand',
  action,
  children,
}: EmptyStateProps) {
  return (
    <Column gap="lg" align="center" style={styles.container}>
      <RoundRing size={112} roundCount={8} ownRounds={tone === 'brand' ? [1] : []}>
        <IconTile icon={icon} tone={tone} size={72} isRound />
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
      {action && <Button size="medium" {...action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.xl, paddingBottom: spacing.md, paddingHorizontal: spacing.md },
  text: { alignSelf: 'stretch', paddingTop: spacing.xs },
});
