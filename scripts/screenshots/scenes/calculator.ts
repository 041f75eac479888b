import { savedPositionsRecord } from '@/store/positions';

import { SAMPLE_PROFILES } from '../../../dev/samples/profiles';
import { createEntry } from '../../../dev/samples/seed';
import { enterText, press } from '../../preview/actions';
import type { Scene } from '../scene';

const POSITIONS_ENTRY = createEntry(savedPositionsRecord, [
  { ...SAMPLE_PROFILES.maryland.profile, id: '1', label: 'Offer from Treasury' },
  { ...SAMPLE_PROFILES.arlington.profile, id: '2', label: 'GS-12 step 4 · Arlington, VA' },
  {
    ...SAMPLE_PROFILES.nearRetirement.profile,
    id: '3',
    label: 'Supervisory general engineer at the Denver Federal Center',
  },
]);

const calculatorScenes: Scene[] = [
  { name: 'calculator-biweekly' },
  { name: 'calculator-whole', height: 1800 },
  { name: 'calculator-year', prepare: (page) => press(page, 'Year') },
  {
    name: 'calculator-scrolled',
    prepare: (page) => page.getByText('Save as position').scrollIntoViewIfNeeded(),
  },
  { name: 'calculator-grades', prepare: (page) => press(page, /^Grade,/) },
  { name: 'calculator-steps', prepare: (page) => press(page, /^Step,/) },
  { name: 'calculator-trial', prepare: (page) => press(page, /^Step,/, /^Step 10/) },
  {
    name: 'calculator-locality',
    async prepare(page) {
      await press(page, /^Locality ·/);
      await enterText(page, 'Town, base, county or ZIP code', 'ft meade');
    },
  },
  {
    name: 'calculator-hours-error',
    async prepare(page) {
      await press(page, /^Extra hours/);
      await enterText(page, 'Overtime hours', '10');
      await enterText(page, 'Sunday hours', '-4');
    },
  },
  { name: 'calculator-pay-rate', sample: 'shiftWorker', prepare: (page) => press(page, /^Pay rate/) },
  { name: 'calculator-tax-location', sample: 'maryland', prepare: (page) => press(page, /^Home, for taxes/) },
  { name: 'calculator-explanation', prepare: (page) => press(page, /^Federal income tax/) },
  { name: 'calculator-save', prepare: (page) => press(page, 'Save as position') },
  { name: 'share-preview', premium: 'active', prepare: (page) => press(page, 'Share a pay summary') },
  { name: 'share-lapsed', premium: 'lapsed', prepare: (page) => press(page, 'Share a pay summary') },
];

export const scenes: Scene[] = [
  ...calculatorScenes.map((scene) => ({ ...scene, path: 'calculator' })),
  { name: 'pay-table-filled', path: 'pay-table' },
  { name: 'positions-empty', path: 'positions' },
  { name: 'positions-filled', path: 'positions', entries: [POSITIONS_ENTRY] },
  {
    name: 'positions-menu',
    path: 'positions',
    entries: [POSITIONS_ENTRY],
    prepare: (page) => press(page, 'Options for Offer from Treasury'),
  },
];
