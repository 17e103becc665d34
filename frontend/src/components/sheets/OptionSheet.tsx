import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import { createStyles, radius, sizes, spacing } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { ControlLabel } from '../fields/ControlLabel';
import { Icon } from '../graphics/Icon';
import { Sheet, type SheetProps } from './Sheet';
import { useSheetRef } from './useSheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> extends Omit<SheetProps, 'isScrollable' | 'ref'> {
  options: readonly Option<Value>[];
  value?: Value;
  onSelect: (value: Value) => void;
}

/** Chooses one value from a list, and closes. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onSelect,
  children,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const styles = useStyles();
  const { sheetRef, dismissSheet } = useSheetRef();
  return (
    <Sheet {...sheetProps} ref={sheetRef} isScrollable={false}>
      {children}
      <FlatList
        role="radiogroup"
        data={options}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => (
          <Touchable
            role="radio"
            aria-checked={item.value === value}
            onPress={() => {
              dismissSheet();
              onSelect(item.value);
            }}
            style={[styles.option, item.value === value && styles.selected]}
          >
            {item.leading}
            <ControlLabel label={item.label} description={item.description} />
            {item.value === value && <Icon icon={Check} color="brand" />}
          </Touchable>
        )}
      />
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
  },
  selected: { backgroundColor: colors.brandTint },
}));
