import { useState } from 'react';

import { WeekdayHeader } from '@/components/calendar/month-grid';
import { formatShiftName, SHIFT_TONES } from '@/components/calendar/schedule-text';
import { TileGrid, type GridTile } from '@/components/calendar/tile-grid';
import { Chip, ChipGroup, Column, Field } from '@/components/ui';
import { getWeekday } from '@/domain/dates/civil-date';
import { OFF_CODE, type Wheel } from '@/domain/schedule/wheel';
import { spacing } from '@/theme';

interface CyclePainterProps {
  wheel: Wheel;

  onChange: (cycle: string[]) => void;
}

/** The user chooses a shift, then taps the days that have it. A second tap clears the day. */
export function CyclePainter({ wheel, onChange }: CyclePainterProps) {
  const { cycle, shifts } = wheel;
  const [selectedCode, setSelectedCode] = useState(shifts[0]?.code);
  const activeCode = shifts.find((shift) => shift.code === selectedCode)?.code ?? OFF_CODE;

  const tiles = cycle.map((code, index): GridTile => {
    const shift = shifts.find((candidate) => candidate.code === code);
    return {
      caption: String(index + 1),
      label: shift?.code ?? 'Off',
      tone: shift ? SHIFT_TONES[shift.color] : 'neutral',
      accessibilityLabel: `Day ${index + 1}, ${shift ? formatShiftName(shift) : 'off'}`,
    };
  });

  function toggleDay(dayIndex: number) {
    const nextCode = cycle[dayIndex] === activeCode ? OFF_CODE : activeCode;
    onChange(cycle.map((code, index) => (index === dayIndex ? nextCode : code)));
  }

  return (
    <Field label="Choose a shift, then tap its days">
      <ChipGroup accessibilityLabel="Shift to apply">
        {shifts.map((shift) => (
          <Chip
            key={shift.code}
            label={shift.name}
            accessibilityLabel={formatShiftName(shift)}
            tone={SHIFT_TONES[shift.color]}
            isSelected={shift.code === activeCode}
            onPress={() => setSelectedCode(shift.code)}
          />
        ))}
        <Chip
          label="Off"
          tone="neutral"
          isSelected={activeCode === OFF_CODE}
          onPress={() => setSelectedCode(OFF_CODE)}
        />
      </ChipGroup>
      <Column gap={spacing.xs} style={{ marginTop: spacing.sm, marginHorizontal: -spacing.sm }}>
        <WeekdayHeader firstWeekday={getWeekday(wheel.startDate)} />
        <TileGrid tiles={tiles} onPress={toggleDay} />
      </Column>
    </Field>
  );
}
