import { formatMoney } from '@/components/format';
import { Badge, Column, Icon, Row, Text, Touchable } from '@/components/ui';
import { roundCents } from '@/domain/money/cents';
import type { Product } from '@/services/billing';
import { playSelectionHaptic } from '@/services/haptics';
import { createStyles, radii, spacing } from '@/theme';

import { PLAN_TEXTS } from '../plan-texts';

interface PlanOptionProps {
  product: Product;
  isSelected: boolean;
  disabled: boolean;
  onSelect: () => void;
}

export function PlanOption({ product, isSelected, disabled, onSelect }: PlanOptionProps) {
  const styles = useStyles();
  const { name, interval } = PLAN_TEXTS[product.plan];
  const trialText = product.trialDays > 0 ? `${product.trialDays} days free` : undefined;
  const price = formatMoney(product.price);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={[name, `${price} ${interval}`, trialText].filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={() => {
        playSelectionHaptic();
        onSelect();
      }}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={24}
        color={isSelected ? 'accent' : 'textMuted'}
      />
      <Column gap={0} fill>
        <Row gap={spacing.sm} wrap>
          <Text variant="heading">{name}</Text>
          {trialText && <Badge label={trialText} tone="success" />}
        </Row>
        <Text variant="caption" color="textMuted">
          {product.plan === 'annual'
            ? `${formatMoney(roundCents(product.price / 12))} a month`
            : 'Cancel any time'}
        </Text>
      </Column>
      <Text variant="heading">{price}</Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.hero },
}));
