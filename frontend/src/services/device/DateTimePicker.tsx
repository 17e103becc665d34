import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useTranslation } from '../../i18n';
import type { DateTimePickerProps } from '../types';
import { PickerSheet } from './PickerSheet';

/** Opens the dialog once: the library's component resets the selection on every render. */
function AndroidDateTimePicker(props: DateTimePickerProps) {
  const { mode, value, minimumDate, maximumDate } = props;
  const handleConfirm = useEffectEvent(props.onConfirm);
  const handleCancel = useEffectEvent(props.onCancel);

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleCancel(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosDateTimePicker({
  title,
  value,
  onConfirm,
  onCancel,
  ...pickerProps
}: DateTimePickerProps) {
  const { locale } = useTranslation();
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <PickerSheet title={title} onConfirm={() => onConfirm(selectedValue)} onCancel={onCancel}>
      <NativeDateTimePicker
        {...pickerProps}
        display="spinner"
        locale={`${locale}-PK`}
        value={selectedValue}
        onValueChange={(_event, date) => setSelectedValue(date)}
        style={styles.spinner}
      />
    </PickerSheet>
  );
}

export const DateTimePicker = Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });
