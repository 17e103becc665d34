import { View } from 'react-native';

import type { IconComponent } from '../graphics/Icon';
import { IconTile } from '../graphics/IconTile';
import { ListRow } from '../lists/ListRow';
import { Sheet, type SheetProps } from './Sheet';
import { useSheetRef } from './useSheet';

export interface SheetAction {
  icon: IconComponent;
  label: string;
  description?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

/** A menu. Choosing an action closes the sheet and runs the action. */
export function ActionSheet({
  actions,
  ...sheetProps
}: Omit<SheetProps, 'children' | 'ref'> & { actions: readonly SheetAction[] }) {
  const { sheetRef, dismissSheet } = useSheetRef();
  return (
    <Sheet {...sheetProps} ref={sheetRef}>
      <View>
        {actions.map(({ icon, label, description, isDestructive, onPress }) => (
          <ListRow
            key={label}
            leading={<IconTile icon={icon} tone={isDestructive ? 'danger' : 'brand'} />}
            title={label}
            titleColor={isDestructive ? 'danger' : 'text'}
            subtitle={description}
            accessibilityLabel={label}
            onPress={() => {
              dismissSheet();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
