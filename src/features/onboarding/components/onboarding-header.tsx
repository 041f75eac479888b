import { BrandMark, Column, IconButton, Row, SegmentedProgress, Text } from '@/components/ui';
import { MINIMUM_TOUCH_SIZE, spacing } from '@/theme';

interface OnboardingHeaderProps {
  stepNumber: number;
  stepCount: number;
  onBack?: () => void;
}

export function OnboardingHeader({ stepNumber, stepCount, onBack }: OnboardingHeaderProps) {
  return (
    <Column gap={spacing.sm}>
      <Row gap={spacing.sm} style={{ minHeight: MINIMUM_TOUCH_SIZE }}>
        {onBack && (
          <Row style={{ marginLeft: -spacing.md, marginRight: -spacing.sm }}>
            <IconButton icon="chevron-back" accessibilityLabel="Back" onPress={onBack} />
          </Row>
        )}
        <BrandMark size={26} />
        <Text variant="heading" weight="bold" style={{ flex: 1 }}>
          GradeStep
        </Text>
        <Text variant="caption" color="textMuted">
          {stepNumber} of {stepCount}
        </Text>
      </Row>
      <SegmentedProgress segmentCount={stepCount} currentSegment={stepNumber} thickness={4} />
    </Column>
  );
}
