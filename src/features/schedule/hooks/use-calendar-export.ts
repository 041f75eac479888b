import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { CivilDate } from '@/domain/dates/civil-date';
import type { ExportItem } from '@/domain/schedule/export-items';
import { exportEvents } from '@/services/calendar-export';
import { playSuccessHaptic } from '@/services/haptics';
import { useServices } from '@/services/services';

import { createCalendarEvent } from '../calendar-events';

export function useCalendarExport() {
  const { calendar } = useServices();
  const [writtenCount, setWrittenCount] = useState(0);
  const mutation = useMutation({
    mutationFn: ({ items, startDate }: { items: readonly ExportItem[]; startDate: CivilDate }) =>
      exportEvents(calendar, items.map(createCalendarEvent), startDate, setWrittenCount),
    // The export needs no connection.
    networkMode: 'always',
    // An export that outlived its screen finishes before the next one starts, so the two create no duplicates.
    scope: { id: 'calendar-export' },
    onMutate: () => setWrittenCount(0),
    onSuccess: ({ status }) => status === 'completed' && playSuccessHaptic(),
  });

  return {
    startExport: mutation.mutate,
    isExporting: mutation.isPending,
    result: mutation.data,
    writtenCount,
    totalCount: mutation.variables?.items.length ?? 0,
  };
}
