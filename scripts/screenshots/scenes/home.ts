import type { Cents } from '@/domain/money/cents';
import { profileRecord } from '@/store/profile';
import { tableStatusRecord } from '@/store/tables/table-status';

import { SAMPLE_PROFILES } from '../../../dev/samples/profiles';
import { LEAVE_ENTRY } from '../../../dev/samples/schedule';
import { createEntry } from '../../../dev/samples/seed';
import { press } from '../../preview/actions';
import type { Scene } from '../scene';

const { profile } = SAMPLE_PROFILES.arlington;

export const scenes: Scene[] = [
  { name: 'home-free' },
  { name: 'home-new-user', sample: 'applicant' },
  { name: 'home-premium', premium: 'active', entries: [LEAVE_ENTRY] },
  { name: 'home-set-up', sample: 'applicant', premium: 'active' },
  { name: 'home-maximum-step', sample: 'nearRetirement', premium: 'active' },
  { name: 'home-lapsed', premium: 'lapsed' },
  { name: 'home-step-due', premium: 'active', date: '2027-01-11', entries: [LEAVE_ENTRY] },
  {
    name: 'home-tables-updated',
    entries: [
      createEntry(tableStatusRecord, { unseenEffect: { newPayYear: 2026, netChange: 2563 as Cents } }),
    ],
  },
  {
    name: 'home-unknown-locality',
    entries: [
      createEntry(profileRecord, { ...profile, position: { ...profile.position, localityCode: 'XYZ' } }),
    ],
  },
  { name: 'profile-filled', path: 'profile', height: 960 },
  {
    name: 'profile-unsaved',
    path: 'profile',
    prepare: (page) => press(page, /^Step,/, /^Step 5,/, 'Back'),
  },
  { name: 'reminders-scheduled', path: 'step-increase' },
  { name: 'reminders-empty', path: 'step-increase', sample: 'applicant' },
  { name: 'reminders-denied', path: 'step-increase', settings: { areNotificationsDenied: true } },
  { name: 'reminders-maximum-step', path: 'step-increase', sample: 'nearRetirement' },
];
