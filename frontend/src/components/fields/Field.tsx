import type { PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles, radius, sizes, spacing } from '../../theme';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Text } from '../text/Text';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Shares the width of a `<Row align="flex-start">` with its siblings. */
  fill?: boolean;
}

export interface ControlProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  fill,
  children,
}: PropsWithChildren<FieldProps>) {
  const styles = useStyles();
  useAnnouncement(error);
  return (
    <View style={[styles.field, fill && styles.fill]}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Text variant="caption" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface FieldFrameProps extends ViewProps {
  isFocused?: boolean;
  isInvalid?: boolean;
  disabled?: boolean;
}

/** The bordered box of a control. */
export function FieldFrame({ isFocused, isInvalid, disabled, style, ...props }: FieldFrameProps) {
  const styles = useStyles();
  return (
    <View
      {...props}
      style={[
        styles.frame,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        disabled && styles.disabled,
        style,
      ]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  fill: { flex: 1 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: colors.danger },
  disabled: { backgroundColor: colors.neutralTint },
}));
