import { useState } from 'react';

import { formatMonthYear, MONTH_NAMES } from '@/components/format';
import { Chip, Column, Row } from '@/components/ui';
import { createCivilDate, getYear, type CivilDate } from '@/domain/dates/civil-date';
import { spacing } from '@/theme';

import { PeriodSwitcher } from './period-switcher';

const QUARTERS = [
  [1, 2, 3],
  [4, 5, 6],
  [7, 8, 9],
  [10, 11, 12],
];

interface MonthPickerProps {
  monthStart: CivilDate;
  onSelect: (monthStart: CivilDate) => void;
}

export function MonthPicker({ monthStart, onSelect }: MonthPickerProps) {
  const [year, setYear] = useState(getYear(monthStart));
  return (
    <Column gap={spacing.sm}>
      <PeriodSwitcher
        title={String(year)}
        unitName="year"
        onStep={(direction) => setYear(year + direction)}
      />
      {QUARTERS.map((months, index) => (
        <Row key={index} gap={spacing.sm}>
          {months.map((month) => {
            const date = createCivilDate(year, month, 1);
            return (
              <Column key={month} fill>
                <Chip
                  label={MONTH_NAMES[month - 1]?.slice(0, 3) ?? ''}
                  accessibilityLabel={formatMonthYear(date)}
                  isSelected={date === monthStart}
                  onPress={() => onSelect(date)}
                />
              </Column>
            );
          })}
        </Row>
      ))}
    </Column>
  );
}
