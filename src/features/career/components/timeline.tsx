import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate, formatDollars, formatDollarsChange } from '@/components/format';
import { ExplanationSheet } from '@/components/paycheck';
import { formatGradeAndStep } from '@/components/position/position-texts';
import { Card, EmptyState, ListGroup, ListRow, Notice } from '@/components/ui';
import type { Career, Milestone } from '@/domain/career/projection';
import { MAXIMUM_GRADE } from '@/domain/tables/pay-table-schema';
import { spacing } from '@/theme';

import { describeLaterPromotion, explainMilestone } from '../explain-milestone';

function MilestoneRow({ milestone, onPress }: { milestone: Milestone; onPress: () => void }) {
  const isPromotion = milestone.kind === 'promotion';
  return (
    <View>
      <ListRow
        icon={isPromotion ? 'rocket-outline' : 'arrow-up'}
        tone={isPromotion ? 'success' : 'accent'}
        title={formatGradeAndStep(milestone.position)}
        subtitle={`${isPromotion ? 'Promotion · ' : ''}${formatDate(milestone.date)}`}
        value={formatDollars(milestone.annualRate)}
        valueNote={milestone.increase > 0 ? formatDollarsChange(milestone.increase) : 'No change'}
        valueNoteColor={milestone.increase > 0 ? 'success' : 'textMuted'}
        hasChevron={false}
        onPress={onPress}
      />
      {isPromotion && milestone.laterPromotion && (
        <View style={styles.advice}>
          <Notice
            tone="warning"
            icon="bulb-outline"
            message={describeLaterPromotion(milestone.laterPromotion)}
          />
        </View>
      )}
    </View>
  );
}

export function Timeline({ career }: { career: Career }) {
  const [explainedMilestone, setExplainedMilestone] = useState<Milestone>();
  const closeExplanation = () => setExplainedMilestone(undefined);
  const [current, ...events] = career.milestones;

  if (events.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="flag-outline"
          tone="success"
          title="You’re at the maximum step"
          message={
            current.position.grade < MAXIMUM_GRADE
              ? 'Choose a higher full performance grade to see what a promotion would pay.'
              : 'This is the top of the General Schedule. Only yearly raises change your salary now.'
          }
        />
      </Card>
    );
  }

  return (
    <>
      <ListGroup>
        {events.map((milestone) => (
          <MilestoneRow
            key={formatGradeAndStep(milestone.position)}
            milestone={milestone}
            onPress={() => setExplainedMilestone(milestone)}
          />
        ))}
      </ListGroup>
      <ExplanationSheet
        explanation={explainedMilestone && explainMilestone(career, explainedMilestone)}
        onClose={closeExplanation}
        onEdit={closeExplanation}
      />
    </>
  );
}

const styles = StyleSheet.create({ advice: { paddingBottom: spacing.md } });
