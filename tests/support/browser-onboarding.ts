import type { Page } from 'playwright-core';

import { enterText, press, waitForText } from '../../scripts/preview/actions';

const WORKPLACE_FIELD = 'Town, base, county or ZIP code';

interface OnboardingAnswers {
  grade: number;
  step: number;
  /** A four-digit code. */
  series?: string;
  /** As the search lists it, such as "Dayton, OH". */
  workplace: string;
  /** Defaults to the workplace. */
  homeTown?: string;
  /** The labels of options to choose on the last step. */
  withholdingOptions?: RegExp[];
}

/** Opens the search behind `fieldName` and chooses the first result that starts with `query`. */
async function chooseSearchResult(page: Page, fieldName: RegExp, query: string): Promise<void> {
  await press(page, fieldName);
  const sheet = page.getByRole('dialog').last();
  await sheet.getByRole('textbox').fill(query);
  await sheet
    .getByLabel(new RegExp(`^${query}`))
    .first()
    .click();
  await sheet.waitFor({ state: 'hidden' });
}

/** Answers the four steps of a fresh install, and ends on Home. */
export async function completeOnboarding(page: Page, answers: OnboardingAnswers): Promise<void> {
  const { grade, step, series, workplace, homeTown, withholdingOptions = [] } = answers;
  await page.getByLabel('Grade').selectOption(String(grade));
  await page.getByLabel('Step', { exact: true }).selectOption(String(step));
  if (series) await chooseSearchResult(page, /^Series/, series);
  await press(page, 'Continue');
  await enterText(page, WORKPLACE_FIELD, workplace);
  await page
    .getByLabel(new RegExp(`^${workplace}`))
    .first()
    .click();
  await press(page, 'Continue');
  await waitForText(page, 'Where do you live?');
  if (homeTown) await chooseSearchResult(page, /^Home town/, homeTown);
  await press(page, 'Continue', ...withholdingOptions, 'See my paycheck');
  await page.getByTestId('next-paycheck').waitFor();
}
