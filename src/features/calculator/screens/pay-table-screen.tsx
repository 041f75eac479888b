import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { formatDollars, formatPercent } from '@/components/format';
import { getLocalityName } from '@/components/position/position-texts';
import { Card, Column, Row, Screen, Text, Touchable } from '@/components/ui';
import { listRateGrid, resolvePayScale, type TableRate } from '@/domain/pay/salary';
import { setGradeAndStep } from '@/domain/profile/edit-job';
import { playSelectionHaptic } from '@/services/haptics';
import { createStyles, MINIMUM_TOUCH_SIZE, radii, spacing, type ColorName } from '@/theme';

import { useCalculation } from '../hooks/use-calculation';
import { updateTrial } from '../trial-store';

const CELL_WIDTH = 84;
const MAXIMUM_FONT_SCALE = 1.6;

const RATE_MARKS = {
  capped: { symbol: '†', label: 'at the pay cap', tone: 'warning' },
  special: { symbol: '*', label: 'special rate', tone: 'violet' },
} as const;

function getRateMark({ isCapped, specialRate }: TableRate) {
  if (isCapped) return RATE_MARKS.capped;
  return specialRate && RATE_MARKS.special;
}

export function PayTableScreen() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { job, payTable } = useCalculation();
  const { position } = job;
  const scale = useMemo(() => resolvePayScale(payTable, position), [payTable, position]);
  const grid = useMemo(() => listRateGrid(scale), [scale]);
  const usedMarks = [...new Set(grid.flat().flatMap((rate) => getRateMark(rate) ?? []))];
  const cellWidth = CELL_WIDTH * Math.min(MAXIMUM_FONT_SCALE, Math.max(1, useWindowDimensions().fontScale));
  const scrollRef = useRef<ScrollView>(null);

  function loadCell(grade: number, step: number) {
    playSelectionHaptic();
    updateTrial({ job: { ...job, position: setGradeAndStep(position, grade, step) } });
    navigation.goBack();
  }

  function renderText(text: string, color: ColorName, isBold = true) {
    return (
      <Text
        variant="caption"
        weight={isBold ? 'semibold' : 'regular'}
        color={color}
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      >
        {text}
      </Text>
    );
  }

  function renderCell(rate: TableRate, grade: number, step: number) {
    const isSelected = grade === position.grade && step === position.step;
    const mark = getRateMark(rate);
    const amountText = formatDollars(rate.payableRate);
    return (
      <Touchable
        key={step}
        accessibilityLabel={[`GS-${grade} step ${step}`, amountText, mark?.label].filter(Boolean).join(', ')}
        onPress={() => loadCell(grade, step)}
        style={[styles.cell, { width: cellWidth }, isSelected && styles.selectedCell]}
      >
        {renderText(
          amountText + (mark?.symbol ?? ''),
          isSelected ? 'onPrimary' : (mark?.tone ?? 'text'),
          isSelected,
        )}
      </Touchable>
    );
  }

  return (
    <Screen title={`${payTable.year} pay table`}>
      <Column gap={2}>
        <Text variant="heading">{getLocalityName(scale.locality)}</Text>
        <Text variant="caption" color="textMuted">
          With {formatPercent(scale.locality.percent)} locality pay. Tap a salary to try it.
        </Text>
      </Column>
      {usedMarks.length > 0 && (
        <Row wrap>
          {usedMarks.map(({ symbol, label, tone }) => (
            <Text key={symbol} variant="label" color={tone}>{`${symbol} ${label}`}</Text>
          ))}
        </Row>
      )}
      <Card style={styles.table}>
        <View aria-hidden style={styles.gradeColumn}>
          <View style={styles.cell} />
          {grid.map((_, gradeIndex) => (
            <View
              key={gradeIndex}
              style={[styles.cell, styles.gradeCell, gradeIndex % 2 === 0 && styles.stripe]}
            >
              {renderText(`GS-${gradeIndex + 1}`, gradeIndex + 1 === position.grade ? 'accent' : 'textMuted')}
            </View>
          ))}
        </View>
        <ScrollView
          ref={scrollRef}
          horizontal
          onContentSizeChange={() =>
            scrollRef.current?.scrollTo({ x: Math.max(0, position.step - 2) * cellWidth, animated: false })
          }
        >
          <View>
            <Row gap={0} aria-hidden>
              {grid[0]?.map((_, stepIndex) => (
                <View key={stepIndex} style={[styles.cell, { width: cellWidth }]}>
                  {renderText(
                    `Step ${stepIndex + 1}`,
                    stepIndex + 1 === position.step ? 'accent' : 'textMuted',
                  )}
                </View>
              ))}
            </Row>
            {grid.map((rates, gradeIndex) => (
              <Row key={gradeIndex} gap={0} style={gradeIndex % 2 === 0 && styles.stripe}>
                {rates.map((rate, stepIndex) => renderCell(rate, gradeIndex + 1, stepIndex + 1))}
              </Row>
            ))}
          </View>
        </ScrollView>
      </Card>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  table: { flexDirection: 'row', gap: 0, padding: 0, overflow: 'hidden' },
  gradeColumn: { borderRightWidth: 1, borderColor: colors.border },
  gradeCell: { paddingHorizontal: spacing.md },
  cell: { height: MINIMUM_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  selectedCell: { borderRadius: radii.field, backgroundColor: colors.primary },
  stripe: { backgroundColor: colors.surface },
}));
