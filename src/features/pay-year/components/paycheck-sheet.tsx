import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { formatDate, formatMoney, formatMonthDay } from '@/components/format';
import { formatTableYears } from '@/components/pay-summary/table-years';
import {
  explainLine,
  ExplanationSheet,
  LineRow,
  ShortfallNotice,
  type DeductionSection,
  type EditTarget,
  type Explanation,
} from '@/components/paycheck';
import { Footnote, ListGroup, ListRow, Sheet } from '@/components/ui';
import type { Paycheck } from '@/domain/paycheck/paycheck';

function isDeductionSection(target: EditTarget): target is DeductionSection {
  return target !== 'position' && target !== 'hours';
}

interface PaycheckSheetProps {
  /** Undefined closes the sheet. */
  paycheck: Paycheck | undefined;
  onClose: () => void;
}

/** The lines of one paycheck, each of which opens its arithmetic. */
export function PaycheckSheet({ paycheck, onClose }: PaycheckSheetProps) {
  const navigation = useNavigation();
  const [explanation, setExplanation] = useState<Explanation>();
  const period = paycheck?.payday.period;

  function openEditor(target: EditTarget) {
    onClose();
    if (isDeductionSection(target)) navigation.navigate('Deductions', { section: target });
  }

  return (
    <>
      <Sheet
        isOpen={paycheck !== undefined}
        onClose={onClose}
        title={paycheck ? `Paycheck of ${formatDate(paycheck.payday.payDate)}` : ''}
        subtitle={
          period &&
          `Pay period ${period.number} · ${formatMonthDay(period.startDate)} to ${formatMonthDay(period.endDate)}`
        }
      >
        {paycheck && (
          <>
            <ShortfallNotice shortfall={paycheck.shortfall} />
            <ListGroup variant="inset">
              {[...paycheck.earnings, ...paycheck.deductions].map((line) => (
                <LineRow
                  key={line.id}
                  line={line}
                  onPress={() => setExplanation(explainLine(line, paycheck))}
                />
              ))}
              <ListRow
                title="Take-home"
                emphasis="strong"
                value={formatMoney(paycheck.net)}
                valueColor="success"
              />
            </ListGroup>
            <Footnote>{formatTableYears(paycheck.years)}</Footnote>
          </>
        )}
      </Sheet>
      <ExplanationSheet
        explanation={explanation}
        onClose={() => setExplanation(undefined)}
        onEdit={openEditor}
        canEdit={isDeductionSection}
      />
    </>
  );
}
