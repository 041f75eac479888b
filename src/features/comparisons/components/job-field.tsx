import { useState } from 'react';

import { formatDollars } from '@/components/format';
import { PositionEditor } from '@/components/position/position-editor';
import { formatPosition } from '@/components/position/position-texts';
import { describeLocalTaxGap } from '@/components/tax-location';
import { Button, ListGroup, Notice, RadioRow, SectionHeader, SelectButton, Sheet } from '@/components/ui';
import type { JobSource } from '@/domain/comparison/comparison-settings';
import { calculateSalary } from '@/domain/pay/salary';
import { getPayTable } from '@/domain/tables/selectors';
import { findLocalTaxGaps } from '@/domain/tax/local-tax-gaps';
import { useToday } from '@/store/clock';
import { updateComparisonSettings, type ComparedJob, type JobSlot } from '@/store/planning/comparisons';
import { savedPositionsRecord } from '@/store/positions';
import { useProfile } from '@/store/profile';

interface JobFieldProps {
  label: string;
  slot: JobSlot;
  job: ComparedJob;
}

/** Chooses the current position or a saved one, or enters another. It never changes the profile. */
export function JobField({ label, slot, job: { choice, savedLabel, inputs } }: JobFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const currentPosition = useProfile().position;
  const savedPositions = savedPositionsRecord.useValue();
  const payTable = getPayTable(inputs.tables, useToday());
  const { position, taxLocation } = inputs.profile;
  const sourceName = choice.source.kind === 'current' ? 'Current' : savedLabel;
  const [taxGap] = findLocalTaxGaps(inputs.tables, taxLocation);

  function selectSource(source: JobSource) {
    updateComparisonSettings({ [slot]: { source } });
    setIsOpen(false);
  }

  return (
    <>
      <SelectButton
        variant="card"
        label={sourceName ? `${label} · ${sourceName}` : label}
        valueText={formatPosition(payTable, position)}
        onPress={() => setIsOpen(true)}
      />
      {taxGap && <Notice tone="warning" {...describeLocalTaxGap(taxGap, taxLocation)} />}
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        subtitle={`${formatDollars(calculateSalary(payTable, position).annualRate)} a year. Your profile doesn’t change.`}
      >
        <PositionEditor
          value={{ position, taxLocation }}
          onChange={(job) =>
            updateComparisonSettings({ [slot]: { ...choice, source: { kind: 'entered', job } } })
          }
        />
        <SectionHeader title="Or use" />
        <ListGroup variant="inset">
          <RadioRow
            title="Your current position"
            subtitle={formatPosition(payTable, currentPosition)}
            isSelected={choice.source.kind === 'current'}
            onSelect={() => selectSource({ kind: 'current' })}
          />
          {savedPositions.map((saved) => (
            <RadioRow
              key={saved.id}
              title={saved.label}
              subtitle={formatPosition(payTable, saved.position)}
              isSelected={choice.source.kind === 'saved' && choice.source.id === saved.id}
              onSelect={() => selectSource({ kind: 'saved', id: saved.id })}
            />
          ))}
        </ListGroup>
        <Button label="Done" onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
