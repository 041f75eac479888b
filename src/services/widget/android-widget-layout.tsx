// The widget library calls these components as plain functions, so they cannot use the compiler's hook.
'use no memo';

import { FlexWidget, TextWidget } from 'react-native-android-widget';

import type { WidgetColors, WidgetEntry, WidgetSection } from './widget';

const MEDIUM_MINIMUM_WIDTH = 240;

interface SectionProps {
  section: WidgetSection;
  colors: WidgetColors;
  labelColor: WidgetColors['accent'];
  footer?: string;
}

function Section({ section, colors, labelColor, footer }: SectionProps) {
  return (
    <FlexWidget style={{ flex: 1, width: 0, height: 'match_parent', justifyContent: 'space-between' }}>
      <TextWidget
        text={section.label}
        maxLines={1}
        style={{ fontSize: 13, fontWeight: '600', color: labelColor }}
      />
      <FlexWidget style={{ width: 'match_parent' }}>
        <TextWidget
          text={section.figure}
          maxLines={1}
          style={{
            fontSize: 24,
            fontWeight: '700',
            color: colors.text,
            width: 'match_parent',
            adjustsFontSizeToFit: true,
          }}
        />
        <TextWidget text={section.caption} maxLines={2} style={{ fontSize: 12, color: colors.textMuted }} />
      </FlexWidget>
      {footer ? (
        <TextWidget
          text={footer}
          maxLines={1}
          style={{ fontSize: 12, fontWeight: '600', color: colors.success }}
        />
      ) : null}
    </FlexWidget>
  );
}

interface AndroidWidgetLayoutProps {
  entry: WidgetEntry;
  colors: WidgetColors;
  /** In density-independent pixels. */
  width: number;
}

export function AndroidWidgetLayout({
  entry: { paycheck, stepIncrease },
  colors,
  width,
}: AndroidWidgetLayoutProps) {
  const isSmall = width < MEDIUM_MINIMUM_WIDTH;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: 'gradestep://home' }}
      accessibilityLabel={[paycheck.label, paycheck.figure, paycheck.caption, stepIncrease?.summary]
        .filter(Boolean)
        .join(', ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        flexGap: 16,
        padding: 14,
        borderRadius: 20,
        backgroundColor: colors.background,
      }}
    >
      <Section
        section={paycheck}
        colors={colors}
        labelColor={colors.accent}
        footer={isSmall ? stepIncrease?.summary : undefined}
      />
      {!isSmall && stepIncrease ? (
        <Section section={stepIncrease} colors={colors} labelColor={colors.success} />
      ) : null}
    </FlexWidget>
  );
}
