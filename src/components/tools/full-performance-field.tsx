import type { StyleProp, ViewStyle } from 'react-native';

import { SelectField } from '@/components/ui';
import type { Profile } from '@/domain/profile/profile';
import { MAXIMUM_GRADE } from '@/domain/tables/pay-table-schema';

interface FullPerformanceFieldProps {
  label: string;
  profile: Profile;
  onChange: (fullPerformanceGrade: number) => void;
  variant?: 'inset' | 'card';
  style?: StyleProp<ViewStyle>;
}

export function FullPerformanceField({ profile, ...fieldProps }: FullPerformanceFieldProps) {
  const { grade } = profile.position;
  return (
    <SelectField
      {...fieldProps}
      description="The top of the career ladder. A job announcement calls it promotion potential."
      value={Math.max(grade, profile.fullPerformanceGrade ?? grade)}
      options={Array.from({ length: MAXIMUM_GRADE - grade + 1 }, (_, index) => ({
        value: grade + index,
        label: `GS-${grade + index}`,
        detail: index === 0 ? 'No promotion' : undefined,
      }))}
    />
  );
}
