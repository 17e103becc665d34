import moment from 'moment';
import { useRef } from 'react';

import type { DateTimePickerProps } from '../../frontend/src/services';
import { PickerSheet } from '../../frontend/src/services/device/PickerSheet';

const INPUT_FORMATS = { date: moment.HTML5_FMT.DATE, time: moment.HTML5_FMT.TIME };

export function DateTimePicker(props: DateTimePickerProps) {
  const inputRef = useRef<HTMLInputElement>(null);
  const inputFormat = INPUT_FORMATS[props.mode];
  const formatValue = (date?: Date) => date && moment(date).format(inputFormat);

  function confirmValue() {
    const input = inputRef.current;
    if (input?.reportValidity()) props.onConfirm(moment(input.value, inputFormat).toDate());
  }

  return (
    <PickerSheet title={props.title} onConfirm={confirmValue} onCancel={props.onCancel}>
      <input
        ref={inputRef}
        required
        data-testid="date-time-picker"
        type={props.mode}
        defaultValue={formatValue(props.value)}
        min={formatValue(props.minimumDate)}
        max={formatValue(props.maximumDate)}
        onKeyUp={({ key }) => key === 'Enter' && confirmValue()}
        style={{ padding: 12, fontSize: 18 }}
      />
    </PickerSheet>
  );
}
