import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { formatTableYears } from '@/components/pay-summary/table-years';
import { formatPosition } from '@/components/position/position-texts';
import {
  Button,
  Footnote,
  ListGroup,
  ListRow,
  SectionHeader,
  SegmentedControl,
  showToast,
} from '@/components/ui';
import { playSuccessHaptic } from '@/services/haptics';
import { savePosition } from '@/store/positions';

import type { Calculation } from '../hooks/use-calculation';
import { updateTrial } from '../trial-store';
import { PositionNameSheet } from './position-name-sheet';

/** What follows the breakdown: saving, the year selector, and the related screens. */
export function CalculatorLinks({ calculation }: { calculation: Calculation }) {
  const navigation = useNavigation();
  const { job, isProfileJob, payTable, paycheck, payYear, selectableYears } = calculation;
  const [isNaming, setIsNaming] = useState(false);

  function saveJob(name: string) {
    savePosition(name, job);
    playSuccessHaptic();
    showToast('Position saved', { label: 'View', onPress: () => navigation.navigate('Positions') });
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="bookmark-outline"
        label="Save as position"
        onPress={() => setIsNaming(true)}
      />
      <ListGroup>
        <ListRow
          icon="bar-chart-outline"
          tone="success"
          title="Paychecks through the year"
          subtitle={`Every pay date in ${payYear.year}`}
          onPress={() =>
            navigation.navigate('PayYear', {
              job: isProfileJob ? undefined : job,
              year: payYear.year,
              extraHours: { payDate: paycheck.payday.payDate, hours: paycheck.extraHours },
            })
          }
        />
        <ListRow
          icon="grid-outline"
          title="Pay table"
          subtitle="All 15 grades and 10 steps here"
          onPress={() => navigation.navigate('PayTable')}
        />
      </ListGroup>
      <SectionHeader title="Year" />
      <SegmentedControl
        accessibilityLabel="Year"
        options={selectableYears.map((year) => ({ value: year, label: String(year) }))}
        value={payYear.year}
        onChange={(year) => updateTrial({ year, periodStartDate: undefined })}
      />
      <Footnote icon="document-text-outline">{formatTableYears(paycheck.years)}</Footnote>
      <PositionNameSheet
        title="Save as position"
        isOpen={isNaming}
        onClose={() => setIsNaming(false)}
        initialName={formatPosition(payTable, job.position)}
        onSave={saveJob}
      />
    </>
  );
}
