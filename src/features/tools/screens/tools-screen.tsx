import { useNavigation } from '@react-navigation/native';

import {
  AdaptiveRow,
  Card,
  Column,
  Icon,
  IconTile,
  Row,
  Screen,
  SectionHeader,
  Text,
  type IconName,
} from '@/components/ui';
import { spacing, type Tone } from '@/theme';

import { ToolTile } from '../components/tool-tile';
import {
  usePayCaptions,
  useRetirementCaptions,
  useStatementCaption,
  useTrackerCaptions,
} from '../use-tool-captions';

interface Tool {
  route:
    | 'PayRaise'
    | 'PositionComparison'
    | 'PrivateSector'
    | 'Statements'
    | 'TspProjector'
    | 'Annuity'
    | 'EarlyRetirement'
    | 'LeaveCashOut'
    | 'LeaveTracker'
    | 'FitnessTracker';
  title: string;
  icon: IconName;
  caption: string;
}

function ToolSection({
  title,
  tone,
  rows,
}: {
  title: string;
  tone: Tone;
  rows: readonly (readonly Tool[])[];
}) {
  const navigation = useNavigation();
  return (
    <Column gap={spacing.sm}>
      <SectionHeader title={title} />
      {rows.map((tools, index) => (
        <AdaptiveRow key={index} gap={spacing.sm}>
          {tools.map(({ route, ...tool }) => (
            <ToolTile key={route} {...tool} tone={tone} onPress={() => navigation.navigate(route)} />
          ))}
        </AdaptiveRow>
      ))}
    </Column>
  );
}

export function ToolsScreen() {
  const navigation = useNavigation();
  const captions = { ...usePayCaptions(), ...useRetirementCaptions(), ...useTrackerCaptions() };
  const statementCaption = useStatementCaption();
  return (
    <Screen title="Tools">
      <Card
        variant="hero"
        accessibilityLabel={`Retirement dashboard, ${captions.dashboard}`}
        onPress={() => navigation.navigate('RetirementDashboard')}
      >
        <Row>
          <IconTile name="speedometer-outline" />
          <Column gap={0} fill>
            <Text variant="strong">Retirement dashboard</Text>
            <Text variant="caption" color="textMuted">
              {captions.dashboard}
            </Text>
          </Column>
          <Icon name="chevron-forward" size={16} color="textMuted" />
        </Row>
      </Card>
      <ToolSection
        title="Pay"
        tone="success"
        rows={[
          [
            { route: 'PayRaise', title: 'Pay raise', icon: 'trending-up', caption: captions.raise },
            {
              route: 'PositionComparison',
              title: 'Compare positions',
              icon: 'git-compare-outline',
              caption: captions.positions,
            },
          ],
          [
            {
              route: 'PrivateSector',
              title: 'Private sector',
              icon: 'business-outline',
              caption: captions.privateSector,
            },
            {
              route: 'Statements',
              title: 'Check a statement',
              icon: 'receipt-outline',
              caption: statementCaption,
            },
          ],
        ]}
      />
      <ToolSection
        title="Retirement"
        tone="accent"
        rows={[
          [
            { route: 'TspProjector', title: 'TSP projector', icon: 'leaf-outline', caption: captions.tsp },
            {
              route: 'Annuity',
              title: 'Annuity',
              icon: 'shield-checkmark-outline',
              caption: captions.annuity,
            },
          ],
          [
            {
              route: 'EarlyRetirement',
              title: 'Early retirement',
              icon: 'exit-outline',
              caption: captions.earlyRetirement,
            },
            {
              route: 'LeaveCashOut',
              title: 'Leave cash-out',
              icon: 'wallet-outline',
              caption: captions.cashOut,
            },
          ],
        ]}
      />
      <ToolSection
        title="Trackers"
        tone="violet"
        rows={[
          [
            { route: 'LeaveTracker', title: 'Leave', icon: 'sunny-outline', caption: captions.leave },
            { route: 'FitnessTracker', title: 'Fitness', icon: 'fitness-outline', caption: captions.fitness },
          ],
        ]}
      />
    </Screen>
  );
}
