import { startPreview } from '../../scripts/preview/preview';

/** Starts the preview for a test file, and returns `openApp`. A test fails on any console error of its pages. */
export function setUpBrowser() {
  let preview;
  let openedPages = [];

  beforeAll(async () => {
    preview = await startPreview();
  });

  afterEach(async () => {
    const errors = openedPages.flatMap((openedPage) => openedPage.errors);
    await Promise.all(openedPages.map(({ page }) => page.context().close()));
    openedPages = [];
    expect(errors).toEqual([]);
  });

  afterAll(() => preview.stop());

  return async function openApp(pageOptions = {}, contextOptions = {}) {
    const openedPage = await preview.openPage(pageOptions, contextOptions);
    openedPages.push(openedPage);
    return openedPage.page;
  };
}
