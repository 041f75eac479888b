import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatDate, formatMoney } from '@/components/format';
import { Card, Column, Icon, ListRow, Row, Screen, SectionHeader, Text } from '@/components/ui';
import { getPayPeriod } from '@/domain/dates/pay-periods';
import type { Statement } from '@/domain/statement/statement';
import { useStatementComparison } from '@/store/statements/comparison';
import { statementsRecord } from '@/store/statements/statements';
import { spacing } from '@/theme';

import { ComparisonSummary, describeOutcome } from '../components/comparison-summary';
import { ImportCard } from '../components/import-card';
import { IntroductionCard, IntroductionSteps } from '../components/introduction';
import { describeMatchCount } from '../line-texts';

function LatestComparisonCard({ statement }: { statement: Statement }) {
  const navigation = useNavigation();
  const comparison = useStatementComparison(statement);
  if (!comparison) return null;
  const { headline, detail } = describeOutcome(comparison);
  return (
    <Card
      variant="hero"
      accessibilityLabel={`Latest statement, period ending ${formatDate(statement.periodEnd)}. ${describeMatchCount(comparison)}. ${headline} ${detail} See each line`}
      onPress={() => navigation.navigate('StatementResult', { statementId: statement.id })}
    >
      <ComparisonSummary comparison={comparison} />
      <Row gap={spacing.xs}>
        <Text variant="strong" color="accent">
          See each line
        </Text>
        <Icon name="chevron-forward" size={16} />
      </Row>
    </Card>
  );
}

/** Shows stored figures only, so a long list runs no comparison. */
function StatementRow({ statement: { id, periodEnd, source, net } }: { statement: Statement }) {
  const navigation = useNavigation();
  return (
    <Card style={styles.row}>
      <ListRow
        title={formatDate(periodEnd)}
        subtitle={`Period ${getPayPeriod(periodEnd).number} · ${source === 'pdf' ? 'PDF' : 'Typed'}`}
        value={formatMoney(net)}
        valueNote="net pay"
        onPress={() => navigation.navigate('StatementResult', { statementId: id })}
      />
    </Card>
  );
}

export function StatementsScreen() {
  const insets = useSafeAreaInsets();
  const statements = statementsRecord.useValue();
  const [latestStatement] = statements;
  return (
    <Screen title="Check a statement" isScrollable={false}>
      <FlatList
        data={statements}
        keyExtractor={(statement) => statement.id}
        initialNumToRender={8}
        windowSize={3}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
        renderItem={({ item }) => <StatementRow statement={item} />}
        ListHeaderComponent={
          <Column style={styles.header}>
            {latestStatement ? <LatestComparisonCard statement={latestStatement} /> : <IntroductionCard />}
            <ImportCard />
            {latestStatement ? <SectionHeader title="Saved statements" /> : <IntroductionSteps />}
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.sm },
  row: { paddingVertical: spacing.xs, marginBottom: spacing.sm },
});
