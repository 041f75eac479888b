import { createWidget } from 'expo-widgets';

import { toLocalDateTime } from '@/domain/dates/civil-date';

import { IosWidgetLayout, type IosWidgetProps } from './ios-widget-layout';
import { WIDGET_NAME, type WidgetService } from './widget';

/** @public Loaded with `require` by widget.device.ts. */
export function createIosWidgetService(): WidgetService {
  const widget = createWidget<IosWidgetProps>(WIDGET_NAME, IosWidgetLayout);
  return {
    async publish({ entries, colors }) {
      widget.updateTimeline(
        entries.map((entry) => ({ date: toLocalDateTime(entry.date, 0), props: { entry, colors } })),
      );
    },
  };
}
