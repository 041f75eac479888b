import { formatDollars } from '@/components/format';
import { getSpecialRateName } from '@/components/paycheck';
import { IconTile, ListGroup, ListRow, SectionHeader, SwitchRow } from '@/components/ui';
import type { Position } from '@/domain/pay/position';
import { listSpecialRateOffers, type SpecialRateOffer } from '@/domain/pay/salary';
import type { SpecialRateCondition } from '@/domain/pay/special-rates';
import type { PayTable } from '@/domain/tables/pay-table-schema';

function describeOffer({ table, conditions, annualRate }: SpecialRateOffer, payTable: PayTable): string {
  const conditionTexts: Record<SpecialRateCondition, string | undefined> = {
    restriction: table.restriction,
    agency: 'Only at certain agencies.',
    location: 'Only at certain duty stations.',
    outdated: `Last seen in use in ${table.evidenceYear}.`,
  };
  const estimateText =
    table.sourceYear < payTable.year ? `, estimated from the ${table.sourceYear} supplement` : '';
  return [
    `${formatDollars(annualRate)} a year${estimateText}.`,
    ...conditions.map((condition) => conditionTexts[condition]),
  ].join(' ');
}

interface SpecialRateOffersProps {
  payTable: PayTable;
  position: Position;
  onChange: (position: Position) => void;
}

export function SpecialRateOffers({ payTable, position, onChange }: SpecialRateOffersProps) {
  const offers = listSpecialRateOffers(payTable, position);
  if (offers.length === 0) return null;
  const needsConfirmation = offers.some((offer) => offer.conditions.length > 0);
  return (
    <>
      <SectionHeader
        title={needsConfirmation ? 'Special rates that may apply to you' : 'Your special rate'}
      />
      <ListGroup variant="inset">
        {offers.map((offer) => {
          const { tableNo } = offer.table;
          const texts = {
            title: getSpecialRateName(offer.table),
            subtitle: describeOffer(offer, payTable),
          };
          return offer.conditions.length === 0 ? (
            <ListRow
              key={tableNo}
              {...texts}
              trailing={<IconTile name="checkmark" tone="success" size={32} />}
            />
          ) : (
            <SwitchRow
              key={tableNo}
              {...texts}
              isOn={offer.isApplied}
              onChange={(isOn) =>
                onChange({ ...position, confirmedSpecialRateTable: isOn ? tableNo : undefined })
              }
            />
          );
        })}
      </ListGroup>
    </>
  );
}
