import { Column, HeroCard, IconTile, ListGroup, ListRow, Text } from '@/components/ui';
import { spacing } from '@/theme';

export function IntroductionCard() {
  return (
    <HeroCard>
      <IconTile name="receipt-outline" size={48} />
      <Column gap={spacing.xs}>
        <Text variant="figure" role="heading">
          Was your paycheck right?
        </Text>
        <Text color="textMuted">
          Put your Earnings and Leave Statement beside the estimate, line by line.
        </Text>
      </Column>
    </HeroCard>
  );
}

export function IntroductionSteps() {
  return (
    <ListGroup>
      <ListRow
        icon="download-outline"
        title="Get your statement"
        subtitle="Save the PDF from myPay, NFC’s Employee Personal Page or Employee Express."
      />
      <ListRow
        icon="git-compare-outline"
        tone="warning"
        title="See what differs"
        subtitle="Any line that is off by more than $1.00 is highlighted, with its likely cause."
      />
      <ListRow
        icon="lock-closed-outline"
        tone="success"
        title="The PDF is never kept"
        subtitle="It’s read once, on this phone. Your name, address and bank details aren’t saved."
      />
    </ListGroup>
  );
}
