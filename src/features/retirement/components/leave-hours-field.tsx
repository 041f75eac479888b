import { formatCount } from '@/components/format';
import { NumberField, SwitchRow } from '@/components/ui';

interface LeaveHoursFieldProps {
  label: string;
  /** Undefined follows the leave tracker. */
  typedHours: number | undefined;
  /** Null when the tracker is not set up. */
  trackedHours: number | null;
  trackedDescription: string;
  maximum: number;
  onChange: (typedHours: number | undefined) => void;
}

/** Hours from the leave tracker, or typed ones that leave the tracker unchanged. */
export function LeaveHoursField({
  label,
  typedHours,
  trackedHours,
  trackedDescription,
  maximum,
  onChange,
}: LeaveHoursFieldProps) {
  const usesTracker = trackedHours !== null && typedHours === undefined;
  return (
    <>
      {trackedHours !== null && (
        <SwitchRow
          title="Use my leave tracker"
          subtitle={`${formatCount(trackedHours, 'hour')} ${trackedDescription}`}
          isOn={usesTracker}
          onChange={(isOn) => onChange(isOn ? undefined : Math.min(maximum, Math.max(0, trackedHours)))}
        />
      )}
      {!usesTracker && (
        <NumberField
          label={label}
          unit="hours"
          value={typedHours ?? 0}
          onChange={onChange}
          maximum={maximum}
        />
      )}
    </>
  );
}
