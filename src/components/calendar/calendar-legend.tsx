import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Dot, Icon, Row, Text } from '@/components/ui';
import type { CalendarDay } from '@/domain/schedule/calendar-days';
import type { MarkKind } from '@/domain/schedule/day-mark';
import type { Pattern } from '@/domain/schedule/pattern';
import { spacing, useTheme, type Tone } from '@/theme';

import { isShortDay } from './day-appearance';
import { PaydayBadge } from './day-cell';
import { SHIFT_TONES } from './schedule-text';

function CodeSample({ code, tone }: { code: string; tone: Tone }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.codeSample, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Text variant="label" weight="semibold" color={tone} style={styles.code}>
        {code}
      </Text>
    </View>
  );
}

function LegendItem({ label, sample }: { label: string; sample: ReactNode }) {
  return (
    <Row gap={5}>
      {sample}
      <Text variant="label" weight="regular" color="textMuted" style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

/** Explains the symbols that `days` use. Each cell's accessibility label already spells them out. */
export function CalendarLegend({ days, pattern }: { days: readonly CalendarDay[]; pattern: Pattern }) {
  const hasMark = (kind: MarkKind) => days.some((day) => day.marks.some((mark) => mark.kind === kind));
  const shifts = pattern.shifts.filter(
    (shift) => pattern.type === 'wheel' && days.some((day) => day.shift === shift),
  );
  return (
    <Row wrap aria-hidden style={styles.legend}>
      {shifts.map((shift) => (
        <LegendItem
          key={shift.code}
          label={shift.name}
          sample={<CodeSample code={shift.code} tone={SHIFT_TONES[shift.color]} />}
        />
      ))}
      <LegendItem label="Pay day" sample={<PaydayBadge />} />
      {days.some((day) => day.holiday && day.shift) && (
        <LegendItem
          label="Holiday"
          sample={
            pattern.worksHolidays ? (
              <Icon name="flag" size={12} color="warning" />
            ) : (
              <CodeSample code="Hol" tone="warning" />
            )
          }
        />
      )}
      {hasMark('annual') && (
        <LegendItem label="Annual leave" sample={<CodeSample code="AL" tone="accent" />} />
      )}
      {hasMark('sick') && <LegendItem label="Sick leave" sample={<CodeSample code="SL" tone="accent" />} />}
      {days.some(isShortDay) && <LegendItem label="Short day" sample={<Dot tone="violet" />} />}
      {hasMark('custom') && <LegendItem label="Custom" sample={<Dot tone="neutral" />} />}
      {days.some((day) => day.shift !== day.patternShift) && (
        <LegendItem label="Swapped" sample={<Icon name="swap-horizontal" size={12} color="neutral" />} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { marginTop: spacing.xs, padding: spacing.sm, rowGap: 6, columnGap: spacing.md },
  codeSample: { minWidth: 18, alignItems: 'center', paddingHorizontal: spacing.xs, borderRadius: 5 },
  code: { fontSize: 11 },
  label: { flexShrink: 1 },
});
