import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatCount, formatWeekdayDate } from '@/components/format';
import {
  Button,
  Chip,
  Column,
  Footnote,
  IconButton,
  ListGroup,
  Row,
  Screen,
  SegmentedControl,
  Sheet,
  SwitchRow,
  Text,
} from '@/components/ui';
import type { CivilDate } from '@/domain/dates/civil-date';
import { createWheelPattern, type Pattern } from '@/domain/schedule/pattern';
import { MAXIMUM_PREMIUM_SHIFT_HOURS } from '@/domain/schedule/premium-hours';
import { listCommonDaysOff } from '@/domain/schedule/wheel-summary';
import { useToday } from '@/store/clock';
import { wheelsRecord } from '@/store/schedule/schedule';
import { spacing, useIsLargeText, useTheme } from '@/theme';

import { ComparisonDays } from '../components/comparison-days';
import { WheelTable } from '../components/wheel-table';
import { ComparisonTotals } from '../components/comparison-totals';
import { NoWheels } from '../components/no-wheels';
import { useAddWheel } from '../hooks/use-add-wheel';
import { useWheelSummaries } from '../hooks/use-wheel-summaries';

const VIEW_OPTIONS = [
  { value: 'days', label: 'Days' },
  { value: 'totals', label: '12 months' },
] as const;

/** On a shorter screen the key totals would leave too few days visible. */
const MINIMUM_HEIGHT_FOR_KEY_TOTALS = 720;

const ASSUMPTIONS = [
  'Totals cover 26 pay periods, starting with this one. Your leave and one-day swaps are left out.',
  'The most weekends off, holidays off and premium pay are in green.',
  'A weekend is off when no shift starts on Saturday or Sunday. A night shift has at least half its hours between 6 PM and 6 AM.',
  'Premium pay is night, Sunday and holiday pay before tax, at your current grade, step and locality, within the pay cap. It leaves out overtime.',
  `Shifts over ${MAXIMUM_PREMIUM_SHIFT_HOURS} hours show n/a: firefighters on 24-hour tours have their own pay rules.`,
];

function describeCommonDaysOff(patterns: readonly Pattern[], today: CivilDate): string {
  if (patterns.length < 2) return 'Compare two or more wheels to see the days off they share.';
  const dates = listCommonDaysOff(patterns, today);
  if (!dates[0]) return 'No days off in common. Try fewer wheels.';
  return `${formatCount(dates.length, 'day')} off together, in green. Next: ${formatWeekdayDate(dates[0])}.`;
}

export function WheelComparisonScreen() {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const today = useToday();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const showsKeyTotals = useWindowDimensions().height >= MINIMUM_HEIGHT_FOR_KEY_TOTALS && !isLargeText;
  const addWheel = useAddWheel();
  const allWheels = wheelsRecord.useValue();
  const [view, setView] = useState<'days' | 'totals'>('days');
  const [hiddenIds, setHiddenIds] = useState<string[]>([]);
  const [openSheet, setOpenSheet] = useState<'filter' | 'assumptions'>();
  const closeSheet = () => setOpenSheet(undefined);

  const wheels = useMemo(() => allWheels.filter(({ id }) => !hiddenIds.includes(id)), [allWheels, hiddenIds]);
  const patterns = useMemo(() => wheels.map(createWheelPattern), [wheels]);
  const summaries = useWheelSummaries(wheels);

  if (allWheels.length === 0) {
    return (
      <Screen title="Compare wheels">
        <NoWheels onAdd={() => addWheel()} />
      </Screen>
    );
  }

  return (
    <Screen
      title="Compare wheels"
      isScrollable={false}
      actions={
        <Button variant="link" label="Add" accessibilityLabel="Add a wheel" onPress={() => addWheel()} />
      }
    >
      <Row gap={spacing.sm} wrap>
        <SegmentedControl
          accessibilityLabel="View"
          options={VIEW_OPTIONS}
          value={view}
          onChange={setView}
          style={{ flexGrow: 4 }}
        />
        <Chip
          icon="filter"
          label={
            wheels.length === allWheels.length
              ? formatCount(wheels.length, 'wheel')
              : `${wheels.length} of ${allWheels.length}`
          }

          onPress={() => setOpenSheet('filter')}
        />
      </Row>
      <Column fill gap={spacing.xs} style={{ paddingBottom: insets.bottom + spacing.xs }}>
        <WheelTable
          wheels={wheels}
          onPressWheel={({ id }) => navigation.navigate('WheelEditor', { wheelId: id })}
        >
          {/* Both views stay laid out, so a switch is immediate and the days keep their scroll position. */}
          <Column fill gap={0}>
            <Column fill gap={0} aria-hidden={view !== 'days'} style={{ backgroundColor: colors.card }}>
              <ComparisonDays startDate={today} wheels={wheels} patterns={patterns} />
              {showsKeyTotals && <ComparisonTotals isCompact wheels={wheels} summaries={summaries} />}
            </Column>
            <View
              aria-hidden={view !== 'totals'}
              style={[
                StyleSheet.absoluteFill,
                { backgroundColor: colors.card, zIndex: view === 'totals' ? 1 : -1 },
              ]}
            >
              <ScrollView nestedScrollEnabled tabIndex={view === 'totals' ? 0 : -1}>
                <ComparisonTotals isCompact={false} wheels={wheels} summaries={summaries} />
              </ScrollView>
            </View>
          </Column>
        </WheelTable>
        <Row gap={0}>
          <Column fill>
            <Footnote>
              {view === 'days'
                ? describeCommonDaysOff(patterns, today)
                : 'The most time off and premium pay are in green.'}
            </Footnote>
          </Column>
          <IconButton
            icon="help-circle-outline"
            accessibilityLabel="How the totals are counted"
            onPress={() => setOpenSheet('assumptions')}
          />
        </Row>
      </Column>

      <Sheet isOpen={openSheet === 'filter'} onClose={closeSheet} title="Wheels to compare">
        <ListGroup variant="inset">
          {allWheels.map(({ id, name }) => (
            <SwitchRow
              key={id}
              title={name}
              isOn={!hiddenIds.includes(id)}
              disabled={wheels.length === 1 && !hiddenIds.includes(id)}
              onChange={(isOn) =>
                setHiddenIds(isOn ? hiddenIds.filter((hiddenId) => hiddenId !== id) : [...hiddenIds, id])
              }
            />
          ))}
        </ListGroup>
      </Sheet>
      <Sheet isOpen={openSheet === 'assumptions'} onClose={closeSheet} title="How the totals are counted">
        {ASSUMPTIONS.map((assumption) => (
          <Text key={assumption} color="textMuted">
            {assumption}
          </Text>
        ))}
      </Sheet>
    </Screen>
  );
}
