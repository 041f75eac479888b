import type { WidgetService, WidgetSummary } from '@/services/widget/widget';

export interface FakeWidgetService extends WidgetService {
  summary?: WidgetSummary;
}

export function createFakeWidgetService(): FakeWidgetService {
  const service: FakeWidgetService = {
    async publish(summary) {
      service.summary = summary;
    },
  };
  return service;
}
