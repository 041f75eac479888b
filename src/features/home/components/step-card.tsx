import { useNavigation } from '@react-navigation/native';

import { formatCount, formatDate, formatDollarsChange, formatMonthDay } from '@/components/format';
import { Card, Column, Icon, ListGroup, ListRow, Row, Text } from '@/components/ui';
import type { ScheduledStep, UpcomingStep } from '@/domain/career/upcoming-step';
import { countDaysBetween } from '@/domain/dates/civil-date';
import { useToday } from '@/store/clock';

import { CountdownRing } from './countdown-ring';

function StepCountdown({ step, onPress }: { step: ScheduledStep; onPress: () => void }) {
  const today = useToday();
  const { nextStep, waitStartDate, eligibleDate, effectiveDate, annualRaise } = step;
  const remainingDays = Math.max(0, countDaysBetween(today, eligibleDate));
  const title = `Step ${nextStep} on ${formatDate(eligibleDate)}`;
  const raiseText = formatDollarsChange(annualRaise);
  const raiseNote = annualRaise > 0 ? ' a year before tax' : ' because your salary is at the pay cap';
  const effectiveText =
    effectiveDate === eligibleDate
      ? undefined
      : `Paid from the period starting ${formatMonthDay(effectiveDate)}`;
  return (
    <Card
      onPress={onPress}
      accessibilityLabel={[
        title,
        `in ${formatCount(remainingDays, 'day')}`,
        raiseText + raiseNote,
        effectiveText,
      ]
        .filter(Boolean)
        .join(', ')}
    >
      <Row>
        <CountdownRing
          fraction={1 - remainingDays / countDaysBetween(waitStartDate, eligibleDate)}
          label={`${remainingDays}d`}
        />
        <Column gap={0} fill>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" color="textMuted">
            <Text variant="caption" weight="semibold" color="success">
              {raiseText}
            </Text>
            {raiseNote}
          </Text>
          {effectiveText && (
            <Text variant="caption" color="textMuted">
              {effectiveText}
            </Text>
          )}
        </Column>
        <Icon name="chevron-forward" size={16} color="textMuted" />
      </Row>
    </Card>
  );
}

export function StepCard({ step }: { step: UpcomingStep }) {
  const navigation = useNavigation();
  const openCareer = () => navigation.navigate('Tabs', { screen: 'Career' });
  if (step.status === 'scheduled') return <StepCountdown step={step} onPress={openCareer} />;
  return (
    <ListGroup>
      {step.status === 'maximum_step' ? (
        <ListRow
          icon="flag-outline"
          tone="success"
          title="You’re at the maximum step"
          subtitle="Your next raise is a promotion or the January raise."
          onPress={openCareer}
        />
      ) : (
        <ListRow
          icon="timer-outline"
          tone="success"
          title="Count down to your next step"
          subtitle="Add the date of your last step increase."
          onPress={() => navigation.navigate('Reminders')}
        />
      )}
    </ListGroup>
  );
}
