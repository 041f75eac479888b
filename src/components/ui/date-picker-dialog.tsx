import { useState } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from '@/services/date-picker';
import { useServices } from '@/services/services';

import { Button } from './button';
import { Sheet } from './sheet';

function InlineDatePicker({ value, onSelect, ...pickerProps }: DatePickerProps) {
  const { DatePicker } = useServices();
  const [date, setDate] = useState(value);
  return (
    <>
      <DatePicker {...pickerProps} value={date} onSelect={setDate} />
      <Button
        label="Use this date"
        onPress={() => {
          pickerProps.onClose();
          onSelect(date);
        }}
      />
    </>
  );
}

interface DatePickerDialogProps extends DatePickerProps {
  isOpen: boolean;
  title: string;
}

/** Android's picker is a dialog. The iOS picker is an inline view that needs the phone's width, so it gets a sheet. */
export function DatePickerDialog({ isOpen, title, ...pickerProps }: DatePickerDialogProps) {
  const { DatePicker } = useServices();
  if (Platform.OS === 'android') return isOpen && <DatePicker {...pickerProps} />;
  return (
    <Sheet isOpen={isOpen} onClose={pickerProps.onClose} title={title} isContentDraggable={false}>
      <InlineDatePicker {...pickerProps} />
    </Sheet>
  );
}
