import type { DatePickerProps } from '@/services/date-picker';

export function BrowserDatePicker({
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  onSelect,
}: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label="Date picker"
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      onChange={(event) => event.target.value && onSelect(event.target.value)}
      style={{ colorScheme, padding: 12, borderRadius: 12, border: 'none', fontSize: 16 }}
    />
  );
}
