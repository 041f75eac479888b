import type { CivilDate } from '@/domain/dates/civil-date';

export interface DatePickerProps {
  value: CivilDate;
  minimumDate?: CivilDate;
  maximumDate?: CivilDate;
  colorScheme: 'dark' | 'light';
  onSelect: (date: CivilDate) => void;
  onClose: () => void;
}
