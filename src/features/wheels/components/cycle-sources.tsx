import { useState } from 'react';

import { formatCount } from '@/components/format';
import { Button, Card, Chip, ChipGroup, Column, Sheet, showToast, Text, TextField } from '@/components/ui';
import { parseCycle } from '@/domain/schedule/parse-cycle';
import { isBuiltInShiftCode, type Shift } from '@/domain/schedule/wheel';
import { WHEEL_TEMPLATES, type WheelTemplate } from '@/domain/schedule/wheel-templates';

import type { WheelDraft } from '../hooks/use-wheel-draft';
import { describeCycleError } from '../wheel-errors';
import { CycleStrip } from './cycle-strip';

function PasteForm({
  text,
  shifts,
  onChangeText,
  onApply,
}: {
  text: string;
  shifts: Shift[];
  onChangeText: (text: string) => void;
  onApply: (cycle: string[]) => void;
}) {
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = parseCycle(text, shifts);
  return (
    <>
      <TextField
        label="Cycle"
        multiline

        autoCapitalize="characters"
        autoCorrect={false}
        placeholder="D D N N off off"
        value={text}
        onChangeText={onChangeText}
        hint={
          'cycle' in result ? formatCount(result.cycle.length, 'day') : 'Also works: ddnn-- or 4 days, 4 off'
        }
        error={isSubmitted && 'error' in result ? describeCycleError(result.error, shifts) : undefined}
      />
      {'cycle' in result && <CycleStrip cycle={result.cycle} shifts={shifts} />}
      <Button
        label="Use this cycle"
        onPress={() => ('cycle' in result ? onApply(result.cycle) : setIsSubmitted(true))}
      />
    </>
  );
}

interface CycleSourcesProps {
  draft: WheelDraft;
  onChange: (changes: Partial<WheelDraft>) => void;
}

/** Fills the cycle from a common pattern or from typed text. */
export function CycleSources({ draft, onChange }: CycleSourcesProps) {
  const [openSheet, setOpenSheet] = useState<'templates' | 'paste'>();
  const [text, setText] = useState('');
  const closeSheet = () => setOpenSheet(undefined);

  function applyCycle(cycle: string[], shifts: Shift[]) {
    const previous = { cycle: draft.cycle, cycleLength: draft.cycleLength, shifts: draft.shifts };
    closeSheet();
    onChange({ cycle, cycleLength: cycle.length, shifts });
    showToast(`Cycle set to ${formatCount(cycle.length, 'day')}`, {
      label: 'Undo',
      onPress: () => onChange(previous),
    });
  }

  function applyTemplate({ cycle, shifts }: WheelTemplate) {
    applyCycle(cycle, [...shifts, ...draft.shifts.filter((shift) => !isBuiltInShiftCode(shift.code))]);
  }

  return (
    <>
      <ChipGroup>
        <Chip
          tone="accent"
          icon="albums-outline"
          label="Use a pattern"
          onPress={() => setOpenSheet('templates')}
        />
        <Chip
          tone="accent"
          icon="clipboard-outline"
          label="Type or paste"
          onPress={() => setOpenSheet('paste')}
        />
      </ChipGroup>
      <Sheet
        isOpen={openSheet === 'templates'}
        onClose={closeSheet}
        title="Common patterns"
        subtitle="You can change any day afterwards."
      >
        {WHEEL_TEMPLATES.map((template) => {
          const details = `${formatCount(template.cycle.length, 'day')} · ${template.shiftHours}-hour shifts`;
          return (
            <Card
              key={template.name}
              variant="inset"
              accessibilityLabel={`${template.name}, ${details}`}
              onPress={() => applyTemplate(template)}
            >
              <Column gap={0}>
                <Text variant="strong">{template.name}</Text>
                <Text variant="caption" color="textMuted">
                  {details}
                </Text>
              </Column>
              <CycleStrip cycle={template.cycle} shifts={template.shifts} />
            </Card>
          );
        })}
      </Sheet>
      <Sheet
        isOpen={openSheet === 'paste'}
        onClose={closeSheet}
        title="Type or paste a cycle"
        subtitle="One shift code for each day, in order."
      >
        <PasteForm
          text={text}
          shifts={draft.shifts}
          onChangeText={setText}
          onApply={(cycle) => applyCycle(cycle, draft.shifts)}
        />
      </Sheet>
    </>
  );
}
