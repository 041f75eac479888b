import { formatWeekdayDate } from '@/components/format';
import { SelectField } from '@/components/ui';
import { getNextPayday, type PayrollProvider } from '@/domain/dates/pay-dates';
import { useToday } from '@/store/clock';

import { PAYROLL_PROVIDER_OPTIONS } from './position-texts';

interface PayrollProviderFieldProps {
  value: PayrollProvider;
  onChange: (provider: PayrollProvider) => void;
}

export function PayrollProviderField(props: PayrollProviderFieldProps) {
  const today = useToday();
  return (
    <SelectField
      {...props}
      variant="card"
      label="Payroll office and pay day"
      description="Not sure? Choose the one that shows your next pay date."
      options={PAYROLL_PROVIDER_OPTIONS.map((option) => ({
        ...option,
        detail: formatWeekdayDate(getNextPayday(today, option.value).payDate),
      }))}
    />
  );
}
