import { LEAVE_ENTRY } from '../../../dev/samples/schedule';
import { press } from '../../preview/actions';
import type { Scene } from '../scene';

const TABLET: Omit<Scene, 'name'> = { width: 820, height: 1180, premium: 'active', entries: [LEAVE_ENTRY] };

export const scenes: Scene[] = [
  { ...TABLET, name: 'tablet-home' },
  ...['calculator', 'schedule', 'career', 'tools'].map((path) => ({
    ...TABLET,
    name: `tablet-${path}`,
    path,
  })),
  { ...TABLET, name: 'tablet-sheet', path: 'calculator', prepare: (page) => press(page, /^Grade/) },
];
