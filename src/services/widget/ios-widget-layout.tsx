import { HStack, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  privacySensitive,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { WidgetEntry, WidgetSection, WidgetSummary } from './widget';

/** Both members are absent until the app has published a timeline. */
export interface IosWidgetProps {
  entry?: WidgetEntry;
  colors?: WidgetSummary['colors'];
}

// Babel serialises this function for the widget extension: it may use only its arguments and @expo/ui.
export function IosWidgetLayout(
  { entry, colors: colorsByScheme }: IosWidgetProps,
  environment: WidgetEnvironment,
) {
  'widget';
  const homeLink = widgetURL('gradestep://home');
  if (!entry || !colorsByScheme) {
    return (
      <Text modifiers={[homeLink, containerBackground('clear', 'widget')]}>
        Open GradeStep to see your next paycheck
      </Text>
    );
  }

  const colors = colorsByScheme[environment.colorScheme ?? 'light'];
  const isSmall = environment.widgetFamily === 'systemSmall';

  // iOS 16 has neither content margins nor a container background.
  const backgroundModifiers = environment.widgetContentMargins
    ? [containerBackground(colors.background, 'widget')]
    : [padding({ all: 16 }), background(colors.background)];

  const renderLine = (
    text: string,
    size: number,
    color: string,
    weight: 'regular' | 'semibold' | 'bold',
    lineCount: number,
  ) => (
    <Text
      modifiers={[
        font({ size, weight }),
        foregroundStyle(color),
        lineLimit(lineCount),
        minimumScaleFactor(0.6),
      ]}
    >
      {text}
    </Text>
  );

  const renderSection = (section: WidgetSection, labelColor: string, footer?: string) => (
    <VStack alignment="leading" spacing={2} modifiers={[frame({ maxWidth: 400, alignment: 'leading' })]}>
      {renderLine(section.label, 13, labelColor, 'semibold', 1)}
      <Spacer />
      <VStack modifiers={[privacySensitive()]}>
        {renderLine(section.figure, 28, colors.text, 'bold', 1)}
      </VStack>
      {renderLine(section.caption, 12, colors.textMuted, 'regular', 2)}
      {footer ? <Spacer /> : null}
      {footer ? renderLine(footer, 12, colors.success, 'semibold', 1) : null}
    </VStack>
  );

  return (
    <HStack spacing={16} modifiers={[homeLink].concat(backgroundModifiers)}>
      {renderSection(entry.paycheck, colors.accent, isSmall ? entry.stepIncrease?.summary : undefined)}
      {!isSmall && entry.stepIncrease ? renderSection(entry.stepIncrease, colors.success) : null}
    </HStack>
  );
}
