import { useMemo, useState } from 'react';

import { formatCount } from '@/components/format';
import {
  Button,
  Card,
  DateField,
  Footnote,
  ListGroup,
  ProgressBar,
  Screen,
  SectionHeader,
  SegmentedControl,
  SwitchRow,
  Text,
  useFieldErrors,
  type IconName,
} from '@/components/ui';
import { addDays, addMonths, type CivilDate } from '@/domain/dates/civil-date';
import { findExportRangeError, listExportItems, type ExportCategory } from '@/domain/schedule/export-items';
import type { ScheduleType } from '@/domain/schedule/schedule';
import { useToday } from '@/store/clock';
import { useProfile } from '@/store/profile';
import { useSavedWorkCalendar } from '@/store/schedule/work-calendar';
import type { Tone } from '@/theme';

import { ExportResult } from '../components/export-result';
import { useCalendarExport } from '../hooks/use-calendar-export';

const MONTH_COUNTS = [1, 3, 6, 12];
const DEFAULT_MONTH_COUNT = 3;

const CATEGORIES: readonly {
  category: ExportCategory;
  title: string;
  icon: IconName;
  tone: Tone;
  onlyFor?: ScheduleType;
}[] = [
  { category: 'shifts', title: 'Shifts', icon: 'briefcase-outline', tone: 'accent', onlyFor: 'wheel' },
  { category: 'paydays', title: 'Pay days', icon: 'cash-outline', tone: 'success' },
  { category: 'holidays', title: 'Holidays', icon: 'flag-outline', tone: 'warning' },
  { category: 'daysOff', title: 'Regular days off', icon: 'cafe-outline', tone: 'neutral' },
  { category: 'shortDays', title: 'Short days', icon: 'time-outline', tone: 'violet', onlyFor: 'aws549' },
  { category: 'marks', title: 'Leave and marks', icon: 'sunny-outline', tone: 'accent' },
];

const RANGE_ERRORS = {
  range_reversed: 'Choose a last day on or after the first day.',
  range_too_long: 'You can export up to two years at a time.',
};

function getEndDate(startDate: CivilDate, monthCount: number): CivilDate {
  return addDays(addMonths(startDate, monthCount), -1);
}

export function CalendarExportScreen() {
  const today = useToday();
  const calendar = useSavedWorkCalendar();
  const provider = useProfile().payrollProvider;
  const { hasErrors, trackField } = useFieldErrors();
  const { startExport, isExporting, result, writtenCount, totalCount } = useCalendarExport();
  const [range, setRange] = useState({ startDate: today, endDate: getEndDate(today, DEFAULT_MONTH_COUNT) });
  // A wheel's shifts already show which days are off.
  const [excluded, setExcluded] = useState<ExportCategory[]>(
    calendar.pattern.type === 'wheel' ? ['daysOff'] : [],
  );

  const rangeError = findExportRangeError(range);
  const allItems = useMemo(
    () => (rangeError ? [] : listExportItems(calendar, provider, range)),
    [calendar, provider, range, rangeError],
  );
  const items = allItems.filter((item) => !excluded.includes(item.category));
  const progressText = `Writing ${writtenCount} of ${formatCount(totalCount, 'event')}`;
  const idleLabel =
    result && result.status !== 'completed' ? 'Try again' : `Export ${formatCount(items.length, 'event')}`;

  const footer = (
    <>
      {result && <ExportResult result={result} totalCount={totalCount} />}
      {isExporting && (
        <>
          <Text variant="caption" color="textMuted">
            {progressText}
          </Text>
          <ProgressBar fraction={writtenCount / totalCount} accessibilityLabel={progressText} />
        </>
      )}
      <Button
        label={isExporting ? 'Exporting…' : idleLabel}
        isBusy={isExporting}
        disabled={hasErrors || items.length === 0}
        onPress={() => startExport({ items, startDate: range.startDate })}
      />
    </>
  );

  return (
    <Screen title="Export to calendar" footer={footer}>
      <Card>
        <SegmentedControl
          accessibilityLabel="Length of export"
          options={MONTH_COUNTS.map((value) => ({ value, label: value === 12 ? '1 year' : `${value} mo` }))}
          value={
            MONTH_COUNTS.find((monthCount) => getEndDate(range.startDate, monthCount) === range.endDate) ?? 0
          }
          onChange={(monthCount) => setRange({ ...range, endDate: getEndDate(range.startDate, monthCount) })}
        />
        <DateField
          label="First day"
          isRequired
          value={range.startDate}
          onChange={(startDate = today) => setRange({ ...range, startDate })}
          onErrorChange={trackField('startDate')}
        />
        <DateField
          label="Last day"
          isRequired
          value={range.endDate}
          error={rangeError ? RANGE_ERRORS[rangeError] : undefined}
          onChange={(endDate = today) => setRange({ ...range, endDate })}
          onErrorChange={trackField('endDate')}
        />
      </Card>
      <SectionHeader title="Include" />
      <ListGroup>
        {CATEGORIES.filter(({ onlyFor }) => !onlyFor || onlyFor === calendar.pattern.type).map(
          ({ category, title, icon, tone }) => (
            <SwitchRow
              key={category}
              title={title}
              icon={icon}
              tone={tone}
              subtitle={formatCount(allItems.filter((item) => item.category === category).length, 'event')}
              isOn={!excluded.includes(category)}
              onChange={(isOn) =>
                setExcluded(isOn ? excluded.filter((other) => other !== category) : [...excluded, category])
              }
            />
          ),
        )}
      </ListGroup>
      <Footnote icon="shield-checkmark-outline">
        Events go in their own GradeStep calendar, without pay amounts. Each export replaces GradeStep’s
        events from the first day onward and leaves yours alone.
      </Footnote>
    </Screen>
  );
}
