import type { Page } from 'playwright-core';

import { press, waitForText } from '../../preview/actions';
import type { Scene } from '../scene';

const startTrial = (page: Page) => press(page, 'Start free trial');

const paywallScenes: Scene[] = [
  { name: 'paywall-plans' },
  { name: 'paywall-monthly', prepare: (page) => press(page, /^Monthly/) },
  { name: 'paywall-loading', settings: { isStoreSlow: true } },
  { name: 'paywall-purchasing', settings: { isStoreSlow: true }, prepare: startTrial },
  { name: 'paywall-pending', settings: { purchaseOutcome: 'pending' }, prepare: startTrial },
  { name: 'paywall-cancelled', settings: { purchaseOutcome: 'cancelled' }, prepare: startTrial },
  { name: 'paywall-refused', settings: { purchaseOutcome: 'refused' }, prepare: startTrial },
  { name: 'paywall-unavailable', settings: { isStoreUnreachable: true } },
  { name: 'paywall-nothing-to-restore', prepare: (page) => press(page, 'Restore purchases') },
  { name: 'paywall-renewal', premium: 'lapsed' },
];

export const scenes: Scene[] = [
  ...paywallScenes.map((scene) => ({ ...scene, path: 'premium' })),
  { name: 'paywall-in-tab', path: 'career' },
  {
    name: 'paywall-success',
    path: 'career',
    async prepare(page) {
      await startTrial(page);
      await waitForText(page, 'Premium is on');
    },
  },
];
