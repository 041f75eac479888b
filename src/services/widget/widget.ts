import type { CivilDate } from '@/domain/dates/civil-date';

export interface WidgetSection {
  label: string;
  figure: string;
  caption: string;
}

export interface WidgetColors {
  background: `#${string}`;
  text: `#${string}`;
  textMuted: `#${string}`;
  accent: `#${string}`;
  success: `#${string}`;
}

/** What the widget shows from `date` on. It is already text, because a widget cannot run the app's code. */
export interface WidgetEntry {
  date: CivilDate;
  paycheck: WidgetSection;
  stepIncrease?: WidgetSection & { /** One line, for the small size. */ summary: string };
}

export interface WidgetSummary {
  /** In date order. The first entry also covers earlier dates, and the last one every later date. */
  entries: [WidgetEntry, ...WidgetEntry[]];
  colors: Record<'dark' | 'light', WidgetColors>;
}

export interface WidgetService {
  /** Called once while the bundle loads, on a platform that draws the widget in a background task. */
  registerBackgroundTask?(getInitialSummary: () => WidgetSummary): void;
  publish(summary: WidgetSummary): Promise<void>;
}

export const WIDGET_NAME = 'PayWidget';
