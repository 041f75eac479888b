import { screen } from '@testing-library/react-native';

import type { Seed } from '../../dev/samples/seed';
import { openTab, press, renderApp } from './render-app';

/** Launches the app with Premium and opens the tool whose tile is titled `title`. */
export async function openTool(title: string, seed: Seed = {}) {
  const app = await renderApp({ premium: 'active', ...seed });
  await openTab('Tools');
  await press(new RegExp(`^${title}, `));
  return app;
}

/** The large figure in the hero card of the visible screen. */
export function getAnswer() {
  return screen.getByTestId('tool-answer');
}
