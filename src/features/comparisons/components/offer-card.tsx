import { Card, CardHeader, MoneyField, NumberField } from '@/components/ui';
import { COMPARISON_LIMITS, type PrivateOffer } from '@/domain/comparison/comparison-settings';
import type { PrivateSectorComparison } from '@/domain/comparison/private-sector';

interface OfferCardProps {
  offer: PrivateOffer;
  comparison: PrivateSectorComparison;
  onChange: (changes: Partial<PrivateOffer>) => void;
}

export function OfferCard({ offer, comparison, onChange }: OfferCardProps) {
  return (
    <Card>
      <CardHeader icon="business-outline" title="The private offer" />
      <MoneyField
        label="Salary"
        unit="a year"
        value={comparison.private.salary}
        onChange={(salary) => onChange({ salary })}
        maximum={COMPARISON_LIMITS.salary}
      />
      <MoneyField
        label="Bonus"
        unit="a year"
        value={offer.bonus}
        onChange={(bonus) => onChange({ bonus })}
        maximum={COMPARISON_LIMITS.salary}
      />
      <NumberField
        label="401(k) match"
        unit="% of salary"
        value={offer.matchPercent}
        onChange={(matchPercent) => onChange({ matchPercent })}
        maximum={COMPARISON_LIMITS.matchPercent}
      />
      <MoneyField
        label="Your health premium"
        unit="a month"
        value={comparison.monthlyHealthPremium}
        onChange={(monthlyHealthPremium) => onChange({ monthlyHealthPremium })}
        maximum={COMPARISON_LIMITS.monthlyPremium}
      />
      <NumberField
        label="Paid days off"
        unit="days a year"
        hint="Vacation and holidays together."
        value={offer.paidDaysOff}
        onChange={(paidDaysOff) => onChange({ paidDaysOff })}
        maximum={COMPARISON_LIMITS.paidDaysOff}
      />
    </Card>
  );
}
