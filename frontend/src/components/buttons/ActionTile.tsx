import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Icon, type IconComponent } from '../graphics/Icon';
import { Card } from '../layout/Card';
import { useIsCompact } from '../layout/useIsCompact';
import { Text } from '../text/Text';

interface ActionTileProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

/** An icon above a word. Tiles share the width of a `<Row wrap align="stretch">`. */
export function ActionTile({ icon, label, onPress }: ActionTileProps) {
  const minWidth = useIsCompact() ? '21%' : '23%';
  return (
    <Card onPress={onPress} aria-label={label} style={[styles.tile, { minWidth }]}>
      <Icon icon={icon} color="brand" />
      <Text variant="smallStrong" align="center">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 10,
    paddingHorizontal: spacing.xs,
  },
});
