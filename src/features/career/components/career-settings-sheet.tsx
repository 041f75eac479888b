import { formatDate } from '@/components/format';
import { LastStepDateField } from '@/components/position/profile-date-fields';
import { Button, DateField, Field, SegmentedControl, Sheet, StepperRow } from '@/components/ui';
import { TIME_IN_GRADE_WEEKS_RANGE } from '@/domain/career/career-settings';
import type { Career } from '@/domain/career/projection';
import { addYears } from '@/domain/dates/civil-date';
import { careerRecord, updateCareerSettings } from '@/store/planning/career';
import { updateProfile, useProfile } from '@/store/profile';

const PLANNING_YEARS = 40;

const INTERVAL_OPTIONS = [
  { value: 2, label: 'Two grades' },
  { value: 1, label: 'One grade' },
] as const;

function PromotionFields({ career }: { career: Career }) {
  const { today, milestones } = career;
  const { grade } = milestones[0].position;
  const { nextPromotion } = careerRecord.useValue();
  const projectedDate = milestones.find(({ kind }) => kind === 'promotion')?.date ?? today;
  return (
    <>
      <DateField
        label="Next promotion"
        hint={`Takes effect ${formatDate(projectedDate)}, at the start of a pay period. Leave it blank for the earliest date.`}
        placeholder={formatDate(projectedDate)}
        value={nextPromotion?.grade === grade ? nextPromotion.date : undefined}
        onChange={(date) => updateCareerSettings({ nextPromotion: date ? { grade, date } : undefined })}
        minimumDate={today}
        maximumDate={addYears(today, PLANNING_YEARS)}
      />
      <Field
        label="Each promotion moves up"
        hint="Two-grade ladders go 5, 7, 9, 11, then one grade at a time."
      >
        <SegmentedControl
          accessibilityLabel="Each promotion moves up"
          options={INTERVAL_OPTIONS}
          value={career.gradeInterval}
          onChange={(gradeInterval) => updateCareerSettings({ gradeInterval })}
        />
      </Field>
      <StepperRow
        label="Weeks in each grade"
        value={career.timeInGradeWeeks}
        onChange={(timeInGradeWeeks) => updateCareerSettings({ timeInGradeWeeks })}
        {...TIME_IN_GRADE_WEEKS_RANGE}
        increment={TIME_IN_GRADE_WEEKS_RANGE.minimum}
      />
    </>
  );
}

interface CareerSettingsSheetProps {
  career: Career;
  isOpen: boolean;
  onClose: () => void;
}

export function CareerSettingsSheet({ career, isOpen, onClose }: CareerSettingsSheetProps) {
  const profile = useProfile();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Career settings">
      <LastStepDateField profile={profile} onChange={updateProfile} />
      {career.fullPerformanceGrade > profile.position.grade && <PromotionFields career={career} />}
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
