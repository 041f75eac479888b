import { act, fireEvent, screen } from '@testing-library/react-native';

import { enterText, press } from './render-app';

export const WORKPLACE_FIELD = 'Town, base, county or ZIP code';

/** `label` is "Grade" or "Step". */
export async function pickNumber(label, value) {
  await act(async () => fireEvent(screen.getByTestId(`${label} picker`), 'valueChange', value));
}

export async function chooseWorkplace(query, optionLabel) {
  await enterText(WORKPLACE_FIELD, query);
  await press(optionLabel);
}
