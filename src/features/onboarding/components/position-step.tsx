import { useNavigation } from '@react-navigation/native';

import { AgencyField, SeriesField } from '@/components/position/catalog-fields';
import { Button, Footnote, Row } from '@/components/ui';
import type { Position } from '@/domain/pay/position';
import { MAXIMUM_GRADE, MAXIMUM_STEP } from '@/domain/tables/pay-table-schema';

import type { OnboardingStepProps } from '../onboarding-form';
import { NumberPicker } from './number-picker';

export function PositionStep({ draft: { position }, onChange }: OnboardingStepProps) {
  const navigation = useNavigation();
  const updatePosition = (changes: Partial<Position>) => onChange({ position: { ...position, ...changes } });
  return (
    <>
      <Row align="stretch">
        <NumberPicker
          label="Grade"
          value={position.grade}
          count={MAXIMUM_GRADE}
          getItemLabel={(grade) => `GS-${grade}`}
          onChange={(grade) => updatePosition({ grade })}
        />
        <NumberPicker
          label="Step"
          value={position.step}
          count={MAXIMUM_STEP}
          getItemLabel={(step) => `Step ${step}`}
          onChange={(step) => updatePosition({ step })}
        />
      </Row>
      {position.step === MAXIMUM_STEP && (
        <Footnote icon="flag-outline">Step 10 is the maximum step of a grade.</Footnote>
      )}
      <SeriesField
        variant="card"
        showsTitle
        value={position.series}
        onChange={(series) => updatePosition({ series })}
      />
      <AgencyField
        variant="card"
        value={position.agencyCode}
        onChange={(agencyCode) => updatePosition({ agencyCode })}
      />
      <Footnote icon="information-circle-outline">
        Series and agency are optional. They find any special rate you’re owed.
      </Footnote>
      <Footnote icon="lock-closed-outline">No account. Your entries stay on this phone.</Footnote>
      <Button
        variant="link"
        label="Restore from a backup"
        onPress={() => navigation.navigate('RestoreBackup')}
      />
    </>
  );
}
