import { formatCount } from '@/components/format';
import { Notice } from '@/components/ui';
import type { CalendarExportResult } from '@/services/calendar-export';
import { useServices } from '@/services/services';

export function ExportResult({ result, totalCount }: { result: CalendarExportResult; totalCount: number }) {
  const { openSystemSettings } = useServices();
  switch (result.status) {
    case 'completed':
      return (
        <Notice
          isAnnounced
          tone="success"
          title={`${formatCount(result.writtenCount, 'event')} exported`}
          message="Find them under GradeStep in your calendar app. Export again whenever your schedule changes."
        />
      );
    case 'failed':
      return (
        <Notice
          tone="danger"
          title="The export stopped"
          message={`${result.writtenCount} of ${formatCount(totalCount, 'event')} were written. Try again to finish; nothing will be doubled.`}
        />
      );
    case 'denied':
      return (
        <Notice
          isAnnounced
          tone="warning"
          title="GradeStep can’t use your calendar"
          message="In Settings, allow full access to Calendars. GradeStep changes only its own events."
          action={{ label: 'Open Settings', onPress: () => void openSystemSettings() }}
        />
      );
    case 'hidden':
      return (
        <Notice
          isAnnounced
          tone="warning"
          title="The GradeStep calendar is hidden"
          message="Turn it on in your calendar app’s list of calendars, then try again."
        />
      );
  }
}
