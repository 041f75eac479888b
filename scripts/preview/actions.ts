import type { Locator, Page } from 'playwright-core';

/** The control whose accessibility label equals the string, or matches the pattern. */
export function findControl(page: Page, name: string | RegExp): Locator {
  const options = { name, exact: true };
  return page
    .getByRole('button', options)
    .or(page.getByRole('radio', options))
    .or(page.getByRole('switch', options))
    .or(page.getByRole('tab', options));
}

/** A sheet mounts below the screen; acting on it there would scroll its clipped container. */
async function waitForSheets(page: Page): Promise<void> {
  await page.waitForFunction(
    `[...document.querySelectorAll('[role=dialog]:not([aria-hidden=true]) [aria-label=Close]')]
      .every((button) => button.getBoundingClientRect().bottom < innerHeight)`,
  );
}

/** Presses the controls with these labels, in order. */
export async function press(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await findControl(page, name).click();
    await waitForSheets(page);
  }
}

export async function enterText(page: Page, name: string | RegExp, text: string): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** In the browser, an inactive tab stays laid out behind the active one. */
const OUTSIDE_INACTIVE_TABS = ':not([style*="z-index: -1"] *)';

/** Waits until `text` is part of a visible element. */
export async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await page
    .getByText(text)
    .filter({ visible: true })
    .and(page.locator(OUTSIDE_INACTIVE_TABS))
    .first()
    .waitFor();
}

/** Presses the control that opens the file picker, and picks a file with these bytes. */
export async function chooseFile(page: Page, controlName: string | RegExp, buffer: Buffer): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, controlName)]);
  await fileChooser.setFiles({ name: 'file', mimeType: 'application/octet-stream', buffer });
}
