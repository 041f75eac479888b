import type { ReactNode } from 'react';

import { formatMoney } from '@/components/format';
import { Card, CardHeader, Text, type IconName } from '@/components/ui';
import { sumCents } from '@/domain/money/cents';
import type { DeductionLine } from '@/domain/paycheck/lines';
import { sumLines, type Paycheck } from '@/domain/paycheck/paycheck';

interface DeductionCardProps {
  title: string;
  icon: IconName;
  description?: string;
  paycheck: Paycheck;
  /** The header shows the sum of the paycheck's lines of these kinds. */
  kinds: DeductionLine['kind'][];
  children?: ReactNode;
}

export function DeductionCard({ title, icon, description, paycheck, kinds, children }: DeductionCardProps) {
  const total = sumCents(kinds.map((kind) => sumLines(paycheck.deductions, kind)));
  return (
    <Card>
      <CardHeader title={title} icon={icon} trailing={formatMoney(total)} />
      {description && (
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      )}
      {children}
    </Card>
  );
}
