import { formatDeduction, formatMoney } from '@/components/format';
import { Dot, ListRow } from '@/components/ui';
import type { Cents } from '@/domain/money/cents';
import type { PaycheckLine } from '@/domain/paycheck/lines';

import { CATEGORY_TONES, getLineLabel, getLineNote } from './line-labels';

interface LineRowProps {
  line: PaycheckLine;
  /** A monthly or yearly amount to show instead of the line's own. */
  total?: Cents;
  onPress: () => void;
}

export function LineRow({ line, total, onPress }: LineRowProps) {
  const isEarnings = line.category === 'earnings';
  return (
    <ListRow
      title={getLineLabel(line)}
      titleNote={total === undefined ? getLineNote(line) : undefined}
      value={(isEarnings ? formatMoney : formatDeduction)(total ?? line.amount)}
      leading={!isEarnings && <Dot tone={CATEGORY_TONES[line.category]} />}
      onPress={onPress}
    />
  );
}
