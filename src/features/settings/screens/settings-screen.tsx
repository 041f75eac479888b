import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';

import { PayrollProviderField } from '@/components/position/payroll-provider-field';
import { formatPosition } from '@/components/position/position-texts';
import { ReminderSwitches } from '@/components/reminders/reminder-switches';
import {
  BrandMark,
  Column,
  ListGroup,
  ListRow,
  Screen,
  SectionHeader,
  SegmentedControl,
  SwitchRow,
  Text,
} from '@/components/ui';
import { formatDate } from '@/components/format';
import { getPayTable } from '@/domain/tables/selectors';
import { useToday } from '@/store/clock';
import { preferencesRecord, updatePreferences } from '@/store/preferences';
import { updateProfile, usePayInputs } from '@/store/profile';
import { spacing } from '@/theme';

import { DataGroup } from '../components/data-group';
import { PlanRow } from '../components/plan-row';
import { TablesCard } from '../components/tables-card';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen() {
  const navigation = useNavigation();
  const today = useToday();
  const { tables, profile } = usePayInputs();
  const { appearance, hidesWidgetAmounts } = preferencesRecord.useValue();
  const { lastStepIncreaseDate } = profile;

  return (
    <Screen title="Settings">
      <ListGroup>
        <ListRow
          icon="person-outline"
          title="Profile"
          subtitle={formatPosition(getPayTable(tables, today), profile.position)}
          onPress={() => navigation.navigate('Profile')}
        />
        <ListRow
          icon="wallet-outline"
          tone="success"
          title="Deductions and W-4"
          subtitle="TSP, insurance and taxes"
          onPress={() => navigation.navigate('Deductions')}
        />
        <PlanRow />
      </ListGroup>
      <PayrollProviderField
        value={profile.payrollProvider}
        onChange={(payrollProvider) => updateProfile({ payrollProvider })}
      />

      <SectionHeader title="Step increase reminders" />
      <ReminderSwitches>
        <ListRow
          title="Last step increase"
          value={lastStepIncreaseDate ? formatDate(lastStepIncreaseDate) : 'Add date'}
          valueColor={lastStepIncreaseDate ? 'text' : 'accent'}
          onPress={() => navigation.navigate('Reminders')}
        />
      </ReminderSwitches>

      <SectionHeader title="Appearance" />
      <SegmentedControl
        accessibilityLabel="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={(value) => updatePreferences({ appearance: value })}
      />
      <ListGroup>
        <SwitchRow
          title="Hide amounts in the widget"
          subtitle="Add the widget on your Home Screen."
          isOn={hidesWidgetAmounts}
          onChange={(isOn) => updatePreferences({ hidesWidgetAmounts: isOn })}
        />
      </ListGroup>

      <SectionHeader title="Pay and tax tables" />
      <TablesCard />

      <SectionHeader title="Your data" />
      <DataGroup />

      <SectionHeader title="About" />
      <ListGroup>
        <ListRow
          icon="library-outline"
          title="Sources and coverage"
          onPress={() => navigation.navigate('Sources')}
        />
        <ListRow
          icon="lock-closed-outline"
          tone="success"
          title="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListGroup>
      <Column align="center" gap={spacing.sm} style={{ marginTop: spacing.md }}>
        <BrandMark size={36} />
        <Text variant="strong">GradeStep {Constants.expoConfig?.version}</Text>
        <Text variant="caption" color="textMuted" align="center">
          GradeStep is independent. It isn’t affiliated with or endorsed by OPM, the IRS or any other
          government body. Its figures are estimates, not tax or financial advice; your agency’s statement is
          the official record.
        </Text>
      </Column>
    </Screen>
  );
}
