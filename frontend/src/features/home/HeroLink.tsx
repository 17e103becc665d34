import type { PropsWithChildren } from 'react';

import { Column, Icon, Text, Touchable, type IconComponent } from '../../components';
import { createStyles, radius, sizes, spacing, type ColorName } from '../../theme';

interface HeroLinkProps extends PropsWithChildren {
  icon: IconComponent;
  iconColor?: ColorName;
  onPress: () => void;
}

/** A translucent line of the hero that opens its subject. */
export function HeroLink({ icon, iconColor, onPress, children }: HeroLinkProps) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Icon icon={icon} color={iconColor} size={18} />
      <Column fill>
        <Text variant="caption">{children}</Text>
      </Column>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
}));
