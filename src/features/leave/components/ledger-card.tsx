import { useMemo, useState } from 'react';

import { PeriodSwitcher } from '@/components/calendar/period-switcher';
import { formatDateRange, formatHours, formatShortHours } from '@/components/calendar/schedule-text';
import { ColumnChart, ValueLegend, type LegendItem } from '@/components/charts';
import { formatDate, formatMonthDay, formatNumber } from '@/components/format';
import { Button, Card, Column, Divider, ListRow, Text } from '@/components/ui';
import { getLeaveYear, getPayPeriod } from '@/domain/dates/pay-periods';
import { getCeilingHours, type LeaveContext } from '@/domain/leave/accrual';
import { listLeaveYearRows, type LedgerRow } from '@/domain/leave/ledger';
import type { LeaveKind } from '@/domain/schedule/day-mark';
import { useToday } from '@/store/clock';

/** The selected period and those after it that show before the list is expanded. */
const COLLAPSED_ROW_COUNT = 3;

function LedgerListRow({ row }: { row: LedgerRow }) {
  const { period, earnedHours, usedHours, forfeitedHours, balanceHours } = row;
  const changes = [
    `+${formatNumber(earnedHours)} earned`,
    usedHours > 0 && `−${formatNumber(usedHours)} used`,
    forfeitedHours > 0 && `−${formatNumber(forfeitedHours)} forfeited`,
  ];
  return (
    <>
      <Divider />
      <ListRow
        title={formatDateRange(period.startDate, period.endDate)}
        titleNote={`Period ${period.number}`}
        subtitle={changes.filter(Boolean).join(' · ')}
        value={formatShortHours(balanceHours)}
        valueColor={balanceHours < 0 ? 'danger' : 'text'}
      />
    </>
  );
}

function LedgerLegend({ row, ceilingHours }: { row: LedgerRow; ceilingHours: number | undefined }) {
  const items: LegendItem[] = [
    {
      label: `Balance on ${formatMonthDay(row.period.endDate)}`,
      valueText: formatShortHours(row.balanceHours),
      tone: 'accent',
    },
  ];
  if (ceilingHours) {
    items.push({
      label: 'Most you can carry over',
      valueText: formatShortHours(ceilingHours),
      tone: 'warning',
      isLine: true,
    });
  }
  return <ValueLegend items={items} />;
}

export function LedgerCard({ context, kind }: { context: LeaveContext; kind: LeaveKind }) {
  const currentPeriod = getPayPeriod(useToday());
  const [year, setYear] = useState(currentPeriod.leaveYear);
  const [selectedNumber, setSelectedNumber] = useState(currentPeriod.number);
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = useMemo(() => listLeaveYearRows(context, kind, year), [context, kind, year]);

  const leaveYear = getLeaveYear(year);
  const startingDate = context.settings[kind]?.periodEndDate ?? leaveYear.startDate;
  const selectedIndex = Math.max(
    0,
    rows.findIndex((row) => row.period.number === selectedNumber),
  );
  const selectedRow = rows[selectedIndex];
  const firstIndex = Math.max(0, Math.min(selectedIndex, rows.length - COLLAPSED_ROW_COUNT));
  const visibleRows = isExpanded ? rows : rows.slice(firstIndex, firstIndex + COLLAPSED_ROW_COUNT);
  const ceilingHours = kind === 'annual' ? getCeilingHours(context) : undefined;
  const selectionText = selectedRow
    ? `${formatHours(selectedRow.balanceHours)} on ${formatMonthDay(selectedRow.period.endDate)}`
    : `The ledger starts after ${formatDate(startingDate)}.`;

  return (
    <Card>
      <PeriodSwitcher
        title={`Leave year ${year}`}
        subtitle={`${formatDate(leaveYear.startDate)} to ${formatDate(leaveYear.endDate)}`}
        unitName="leave year"
        hasPrevious={startingDate < getLeaveYear(year - 1).endDate}
        onStep={(direction) => setYear(year + direction)}
      />
      {selectedRow ? (
        <>
          <ColumnChart
            columns={rows.map((row) => ({
              label: formatMonthDay(row.period.endDate).slice(0, 3),
              values: [row.balanceHours],
            }))}
            tones={['accent']}
            reference={ceilingHours ? { value: ceilingHours, tone: 'warning' } : undefined}
            selectedIndex={selectedIndex}
            onSelect={(index) => setSelectedNumber(rows[index]?.period.number ?? selectedNumber)}
            selectionText={selectionText}
            accessibilityLabel={`Balance at the end of each pay period of leave year ${year}`}
            formatValue={formatShortHours}
          />
          <LedgerLegend row={selectedRow} ceilingHours={ceilingHours} />
        </>
      ) : (
        <Text variant="caption" color="textMuted" align="center">
          {selectionText}
        </Text>
      )}
      <Column gap={0}>
        {visibleRows.map((row) => (
          <LedgerListRow key={row.period.startDate} row={row} />
        ))}
        {rows.length > COLLAPSED_ROW_COUNT && (
          <Button
            variant="link"
            label={isExpanded ? 'Show fewer' : `Show all ${rows.length} pay periods`}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Column>
    </Card>
  );
}
