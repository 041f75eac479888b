import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { fromLocalDateTime, toLocalDateTime } from '@/domain/dates/civil-date';

import type { DatePickerProps } from './date-picker';

function getPickerDates({ value, minimumDate, maximumDate }: DatePickerProps) {
  return {
    value: toLocalDateTime(value),
    minimumDate: minimumDate ? toLocalDateTime(minimumDate, 0) : undefined,
    maximumDate: maximumDate ? toLocalDateTime(maximumDate, 23, 59) : undefined,
  };
}

/** An inline calendar. It stays open, because turning its month and year wheels also reports a date. */
function IosDatePicker(props: DatePickerProps) {
  return (
    <DateTimePicker
      {...getPickerDates(props)}
      mode="date"
      display="inline"
      themeVariant={props.colorScheme}
      onValueChange={(_, date) => props.onSelect(fromLocalDateTime(date))}
      style={{ alignSelf: 'center' }}
    />
  );
}

/** A dialog, opened once on mount so that a render of the parent does not reset it. */
function AndroidDatePicker(props: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getPickerDates(props),
      mode: 'date',
      onValueChange(_, date) {
        props.onClose();
        props.onSelect(fromLocalDateTime(date));
      },
      onDismiss: props.onClose,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

export const DeviceDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
