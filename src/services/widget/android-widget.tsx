import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetRepresentation,
  type WidgetTaskHandler,
} from 'react-native-android-widget';

import { fromLocalDateTime } from '@/domain/dates/civil-date';

import type { Clock } from '../clock';
import type { KeyValueStorage } from '../storage';
import { AndroidWidgetLayout } from './android-widget-layout';
import { WIDGET_NAME, type WidgetService, type WidgetSummary } from './widget';

const SUMMARY_KEY = 'gradestep:widget-summary';

function renderSummary({ entries, colors }: WidgetSummary, now: Date, width: number): WidgetRepresentation {
  const today = fromLocalDateTime(now);
  const entry = entries.findLast((candidate) => candidate.date <= today) ?? entries[0];
  return {
    light: <AndroidWidgetLayout entry={entry} colors={colors.light} width={width} />,
    dark: <AndroidWidgetLayout entry={entry} colors={colors.dark} width={width} />,
  };
}

/**
 * Android has no timeline: it runs this handler every hour, without the app's screens, to draw today's entry.
 * `getInitialSummary` covers a widget that was added before the app's first launch.
 */
export function createWidgetTaskHandler(
  storage: KeyValueStorage,
  clock: Clock,
  getInitialSummary: () => WidgetSummary,
): WidgetTaskHandler {
  return async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    const text = await storage.getItem(SUMMARY_KEY);
    const summary: WidgetSummary = text === null ? getInitialSummary() : JSON.parse(text);
    renderWidget(renderSummary(summary, clock.getNow(), widgetInfo.width));
  };
}

/** @public Loaded with `require` by widget.device.ts. */
export function createAndroidWidgetService(storage: KeyValueStorage, clock: Clock): WidgetService {
  return {
    registerBackgroundTask(getInitialSummary) {
      registerWidgetTaskHandler(createWidgetTaskHandler(storage, clock, getInitialSummary));
    },
    async publish(summary) {
      await storage.setItem(SUMMARY_KEY, JSON.stringify(summary));
      await requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: ({ width }) => renderSummary(summary, clock.getNow(), width),
      });
    },
  };
}
