import { addDays, toLocalDateTime } from '@/domain/dates/civil-date';
import { profileRecord } from '@/store/profile';

import { SAMPLE_PROFILES } from '../../dev/samples/profiles';
import { createEntry } from '../../dev/samples/seed';
import { enterText, press, renderApp } from '../support/render-app';

const { profile } = SAMPLE_PROFILES.applicant;
const STEP_2_ENTRY = createEntry(profileRecord, { ...profile, position: { ...profile.position, step: 2 } });
const PAY_PERIOD_DAYS = Array.from({ length: 14 }, (_, offset) => addDays('2027-01-10', offset));

test.each(PAY_PERIOD_DAYS)(
  'acceptance check 7: on %s, a last step date 335 days before tomorrow schedules a notification for tomorrow',
  async (today) => {
    const tomorrow = addDays(today, 1);
    const { services } = await renderApp({ date: today, entries: [STEP_2_ENTRY] });
    await press(/^Get step increase reminders/);
    await enterText('Last step increase', addDays(tomorrow, -335));

    expect(services.notifications.scheduledItems).toContainEqual(
      expect.objectContaining({
        date: toLocalDateTime(tomorrow, 9),
        body: expect.stringContaining('Step 3 is due in 29 days'),
      }),
    );
  },
);
