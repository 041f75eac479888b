import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { Card, Footnote, Row } from '@/components/ui';
import type { Position } from '@/domain/pay/position';
import { calculateSalary } from '@/domain/pay/salary';
import { moveJob, setGradeAndStep, setSeries } from '@/domain/profile/edit-job';
import type { Job } from '@/domain/profile/profile';
import { MAXIMUM_GRADE, MAXIMUM_STEP, type PayTable } from '@/domain/tables/pay-table-schema';
import { getPayTable } from '@/domain/tables/selectors';
import { useToday } from '@/store/clock';
import { useTables } from '@/store/tables/active-tables';
import { spacing, useIsLargeText } from '@/theme';

import { SeriesField } from './catalog-fields';
import { LocalityField } from './locality-field';
import { PayDetailsField } from './pay-details-field';
import { getWorkplaceName } from './position-texts';
import { RateTileField } from './rate-tile-field';
import { TaxLocationField } from './tax-location-field';
import { TableFallbackNotice } from './table-fallback-notice';

interface PositionEditorProps {
  value: Job;
  onChange: (job: Job) => void;
  /** Defaults to the table in effect today. */
  payTable?: PayTable;
  /** Renders a further select beside the locality. */
  children?: (fieldStyle: ViewStyle) => ReactNode;
}

/** The card of compact selects that describes a job. */
export function PositionEditor({
  value: job,
  onChange,
  payTable: givenPayTable,
  children,
}: PositionEditorProps) {
  const tables = useTables();
  const today = useToday();
  const payTable = givenPayTable ?? getPayTable(tables, today);
  const { position, taxLocation } = job;
  const { grade, step } = position;
  const isLargeText = useIsLargeText();
  const getFieldStyle = (flexBasis: number) => ({
    flexGrow: flexBasis,
    flexBasis: isLargeText ? ('100%' as const) : flexBasis,
  });
  const leftFieldStyle = getFieldStyle(136);
  const rightFieldStyle = getFieldStyle(114);

  const changePosition = (changedPosition: Position) => onChange({ position: changedPosition, taxLocation });
  const getAnnualRate = (tileGrade: number, tileStep: number) =>
    calculateSalary(payTable, setGradeAndStep(position, tileGrade, tileStep)).annualRate;
  const workplaceName = getWorkplaceName(payTable, position);

  return (
    <Card style={styles.card}>
      <Row gap={spacing.sm} align="stretch" wrap>
        <RateTileField
          label="Grade"
          valueText={`GS-${grade}`}
          subtitle={`Salaries at step ${step} · ${workplaceName}`}
          value={grade}
          count={MAXIMUM_GRADE}
          getTileLabel={(tileGrade) => `GS-${tileGrade}`}
          getAnnualRate={(tileGrade) => getAnnualRate(tileGrade, step)}
          onChange={(newGrade) => changePosition(setGradeAndStep(position, newGrade, step))}
          style={getFieldStyle(88)}
        />
        <RateTileField
          label="Step"
          valueText={String(step)}
          subtitle={`GS-${grade} salaries · ${workplaceName}`}
          value={step}
          count={MAXIMUM_STEP}
          getTileLabel={(tileStep) =>
            tileStep === MAXIMUM_STEP ? `Step ${tileStep} · maximum step` : `Step ${tileStep}`
          }
          getAnnualRate={(tileStep) => getAnnualRate(grade, tileStep)}
          onChange={(newStep) => changePosition(setGradeAndStep(position, grade, newStep))}
          style={getFieldStyle(66)}
        />
        <SeriesField
          value={position.series}
          onChange={(series) => changePosition(setSeries(position, series))}
          style={getFieldStyle(94)}
        />
      </Row>
      {step === MAXIMUM_STEP && (
        <Footnote icon="flag-outline">Step 10 is the maximum step of this grade.</Footnote>
      )}
      <Row gap={spacing.sm} align="stretch" wrap>
        <LocalityField
          payTable={payTable}
          position={position}
          onSelect={(workplace) => onChange(moveJob(tables, job, workplace))}
          style={leftFieldStyle}
        />
        {children?.(rightFieldStyle)}
      </Row>
      <Row gap={spacing.sm} align="stretch" wrap>
        <TaxLocationField
          value={taxLocation}
          onChange={(changedLocation) => onChange({ position, taxLocation: changedLocation })}
          style={leftFieldStyle}
        />
        <PayDetailsField
          payTable={payTable}
          position={position}
          onChange={changePosition}
          style={rightFieldStyle}
        />
      </Row>
      <TableFallbackNotice payTable={payTable} position={position} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 10, gap: spacing.sm } });
