import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import moment from 'moment';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { toCalendarDate, toLocalDate, useFormatters, type CalendarDate } from '../../i18n';
import { useServices, type DateTimePickerProps } from '../../services';
import type { ControlProps, FieldProps } from './Field';
import { PickerField } from './PickerField';

const TIME_OF_DAY_FORMAT = 'HH:mm';

interface DateFieldProps extends FieldProps, ControlProps<CalendarDate> {
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
}

export function DateField({ value, onChange, minimumDate, maximumDate, ...props }: DateFieldProps) {
  const { formatDay } = useFormatters();
  return (
    <DateTimeField
      {...props}
      mode="date"
      value={toLocalDate(value)}
      valueText={formatDay(value, 'full')}
      minimumDate={minimumDate ? moment(minimumDate).startOf('day').toDate() : undefined}
      maximumDate={maximumDate ? moment(maximumDate).endOf('day').toDate() : undefined}
      onChange={(date) => onChange(toCalendarDate(date))}
    />
  );
}

/** `value` is a time of day as `HH:mm`. */
export function TimeField({ value, onChange, ...props }: FieldProps & ControlProps<string>) {
  const { formatTimeOfDay } = useFormatters();
  return (
    <DateTimeField
      {...props}
      mode="time"
      value={moment(value, TIME_OF_DAY_FORMAT).toDate()}
      valueText={formatTimeOfDay(value)}
      onChange={(date) => onChange(moment(date).format(TIME_OF_DAY_FORMAT))}
    />
  );
}

type DateTimeFieldProps = FieldProps &
  ControlProps<Date> &
  Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate'> & { valueText: string };

function DateTimeField({
  mode,
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...props
}: DateTimeFieldProps) {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...props}
        icon={mode === 'date' ? Calendar : Clock}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={props.label}
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onCancel={() => setIsOpen(false)}
          onConfirm={(date) => {
            setIsOpen(false);
            onChange(date);
          }}
        />
      )}
    </>
  );
}
