import { useState } from 'react';

import {
  EQUAL_WIDTH,
  Assumptions,
  describeYearlyRaise,
  FullPerformanceField,
  YearlyRaiseField,
} from '@/components/tools';
import { AdaptiveRow, Deferred, IconButton, Notice, Screen, SectionHeader } from '@/components/ui';
import { MAXIMUM_STEP } from '@/domain/tables/pay-table-schema';
import { useCareer } from '@/store/planning/career';
import { updateProfile, useProfile } from '@/store/profile';
import { spacing } from '@/theme';

import { CareerHero } from '../components/career-hero';
import { CareerSettingsSheet } from '../components/career-settings-sheet';
import { EarningsCard } from '../components/earnings-card';
import { Timeline } from '../components/timeline';

export function CareerScreen() {
  const profile = useProfile();
  const career = useCareer();
  const [isSettingsOpen, setIsSettingsOpen] = useState(false);
  const openSettings = () => setIsSettingsOpen(true);
  const hasPromotion = career.fullPerformanceGrade > profile.position.grade;
  const needsStepDate =
    !profile.lastStepIncreaseDate && (hasPromotion || profile.position.step < MAXIMUM_STEP);

  return (
    <Screen
      title="Career"
      actions={
        <IconButton icon="options-outline" accessibilityLabel="Career settings" onPress={openSettings} />
      }
    >
      <CareerHero career={career} />
      <AdaptiveRow gap={spacing.sm}>
        <FullPerformanceField
          label="Full performance"
          variant="card"
          profile={profile}
          onChange={(fullPerformanceGrade) => updateProfile({ fullPerformanceGrade })}
          style={EQUAL_WIDTH}
        />
        <YearlyRaiseField variant="card" style={EQUAL_WIDTH} />
      </AdaptiveRow>
      {needsStepDate && (
        <Notice
          message="These dates assume that you start this step now."
          action={{ label: 'Add your last step increase', onPress: openSettings }}
        />
      )}
      <SectionHeader title="Timeline" />
      <Deferred>
        <Timeline career={career} />
      </Deferred>
      <SectionHeader title="Total earnings before tax" />
      <Deferred>
        <EarningsCard career={career} />
      </Deferred>
      <Assumptions
        items={[
          describeYearlyRaise(career.yearlyRaisePercent, career.payTable.year),
          hasPromotion && 'Promotions come on the earliest date. A ladder promotion is never automatic.',
          'You keep your series and locality, with acceptable ratings and no long unpaid leave.',
          profile.position.hasAvailabilityPay && 'Total earnings include availability pay; salaries do not.',
        ]}
      />
      <CareerSettingsSheet career={career} isOpen={isSettingsOpen} onClose={() => setIsSettingsOpen(false)} />
    </Screen>
  );
}
