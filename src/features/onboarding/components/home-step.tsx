import { StateSelect, TaxLocationEditor } from '@/components/tax-location';
import { Card, Notice } from '@/components/ui';
import { taxLocationSchema } from '@/domain/tax/tax-location';

import type { OnboardingStepProps } from '../onboarding-form';

export function HomeStep({ draft, errors, onChange }: OnboardingStepProps) {
  return (
    <>
      <Card style={{ padding: 10 }}>
        {draft.taxLocation ? (
          <TaxLocationEditor
            value={draft.taxLocation}
            onChange={(taxLocation) => onChange({ taxLocation })}
          />
        ) : (
          <StateSelect
            label="Home state"
            stateCode={undefined}
            onChange={(stateCode) =>
              onChange({
                taxLocation: taxLocationSchema.parse({ homeStateCode: stateCode, workStateCode: stateCode }),
              })
            }
          />
        )}
      </Card>
      {errors.taxLocation?.message && <Notice tone="danger" message={errors.taxLocation.message} />}
    </>
  );
}
