import { formatHours, MARK_STYLES } from '@/components/calendar/schedule-text';
import { Chip, ChipGroup, Column, IconButton, ListGroup, ListRow, Row, SectionHeader } from '@/components/ui';
import type { CalendarDay } from '@/domain/schedule/calendar-days';
import { MARK_KINDS, type DayMark, type MarkKind } from '@/domain/schedule/day-mark';

function describeMark(mark: DayMark, day: CalendarDay): string {
  const chargedHours = day.leaveCharges.find((charge) => charge.mark === mark)?.hours;
  const hours = chargedHours ?? mark.hours;
  const hoursText =
    chargedHours === 0 ? 'Not charged: you aren’t due to work' : hours > 0 && formatHours(hours);
  return [hoursText, mark.note].filter(Boolean).join(' · ');
}

interface DayMarksProps {
  day: CalendarDay;
  onAdd: (kind: MarkKind) => void;
  onEdit: (mark: DayMark) => void;
  onDelete: (mark: DayMark) => void;
}

export function DayMarks({ day, onAdd, onEdit, onDelete }: DayMarksProps) {
  return (
    <>
      {day.marks.length > 0 && (
        <ListGroup variant="inset">
          {day.marks.map((mark) => {
            const { label, icon, tone } = MARK_STYLES[mark.kind];
            return (
              <Row key={mark.id} gap={0}>
                <Column fill>
                  <ListRow
                    icon={icon}
                    tone={tone}
                    title={label}
                    subtitle={describeMark(mark, day)}
                    onPress={() => onEdit(mark)}
                  />
                </Column>
                <IconButton
                  icon="trash-outline"
                  size={20}
                  color="danger"
                  accessibilityLabel={`Delete ${label.toLowerCase()}`}
                  onPress={() => onDelete(mark)}
                />
              </Row>
            );
          })}
        </ListGroup>
      )}
      <SectionHeader title="Add to this day, or a range of days" />
      <ChipGroup>
        {MARK_KINDS.map((kind) => {
          const { label, icon, tone } = MARK_STYLES[kind];
          return (
            <Chip
              key={kind}
              label={label}
              icon={icon}
              tone={tone}
              accessibilityLabel={`Add ${label.toLowerCase()}`}
              onPress={() => onAdd(kind)}
            />
          );
        })}
      </ChipGroup>
    </>
  );
}
