import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'home-free' },
  { name: 'home-premium', premium: 'active' },
  { name: 'onboarding-position', sample: null },
  { name: 'paywall-plans', path: 'premium' },
];
