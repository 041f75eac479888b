import vm from 'node:vm';

import * as swiftUiModifiers from '@expo/ui/swift-ui/modifiers';

import { createEmptyWidgetSummary, createWidgetSummary } from '@/features/widget/widget-summary';
import { bundledTables } from '@/store/tables/bundled-tables';

import { SAMPLE_PROFILES } from '../../../dev/samples/profiles';
import { createMemoryStorage } from '../../../dev/storage.fake';
import { createWidgetTaskHandler } from './android-widget';
import { IosWidgetLayout } from './ios-widget-layout';

const TODAY = '2026-10-07';
const PREMIUM = { premium: true, trial: false };

function createSummary(options = {}) {
  const inputs = { tables: bundledTables, ...SAMPLE_PROFILES.arlington };
  return createWidgetSummary(inputs, { today: TODAY, entitlement: PREMIUM, hidesAmounts: false, ...options });
}

const PAYCHECK_TEXTS = ['Next paycheck', '$2,713.78', 'Fri, Oct 9 · in 2 days'];
const FREE_SUMMARY = createSummary({ entitlement: { premium: false, trial: false } });

const STATES = [
  ['premium', 'small', createSummary(), [...PAYCHECK_TEXTS, 'Step 5 in 95 days']],
  ['premium', 'medium', createSummary(), [...PAYCHECK_TEXTS, 'Step 5', '95 days', 'Jan 10, 2027 · +$3,414']],
  ['free', 'small', FREE_SUMMARY, PAYCHECK_TEXTS],
  [
    'free',
    'medium',
    FREE_SUMMARY,
    [...PAYCHECK_TEXTS, 'Step increase', 'Premium', 'Unlock the countdown in the app'],
  ],
  [
    'hidden amounts',
    'small',
    createSummary({ hidesAmounts: true }),
    ['Next paycheck', 'Fri, Oct 9', 'Pay day is in 2 days', 'Step 5 in 95 days'],
  ],
  [
    'no profile',
    'medium',
    createEmptyWidgetSummary(TODAY),
    ['Next paycheck', 'GradeStep', 'Open the app to set up your pay'],
  ],
];

describe('iOS', () => {
  /** Evaluates the serialised layout with nothing but @expo/ui in scope, as the widget extension does. */
  function renderLayout(props, environment) {
    const createNode = (type, nodeProps) => ({ type, props: nodeProps });
    const components = { HStack: 'HStack', VStack: 'VStack', Spacer: 'Spacer', Text: 'Text' };
    const scope = { ...swiftUiModifiers, ...components, _jsx: createNode, _jsxs: createNode };
    return vm.runInNewContext(`(${IosWidgetLayout})`, scope)(props, environment);
  }

  function listTexts(node) {
    if (typeof node === 'string') return [node];
    return [...[node?.props.children ?? []].flat()].flatMap(listTexts);
  }

  test.each(STATES)(
    'the %s state at the %s size shows its texts',
    (_, size, { entries, colors }, expectedTexts) => {
      const widgetFamily = size === 'small' ? 'systemSmall' : 'systemMedium';
      expect(listTexts(renderLayout({ entry: entries[0], colors }, { widgetFamily }))).toEqual(expectedTexts);
    },
  );

  test('without a timeline it asks for the app to be opened', () => {
    expect(listTexts(renderLayout({}, { widgetFamily: 'systemSmall' }))).toEqual([
      'Open GradeStep to see your next paycheck',
    ]);
  });

  test.each(['dark', 'light'])('the %s scheme selects its background', (colorScheme) => {
    const { entries, colors } = createSummary();
    const { modifiers } = renderLayout({ entry: entries[0], colors }, { colorScheme }).props;
    expect(JSON.stringify(modifiers)).toContain(colors[colorScheme].background);
  });

  test.each([
    ['iOS 17', { widgetContentMargins: { top: 16 } }, ['widgetURL', 'containerBackground']],
    ['iOS 16', {}, ['widgetURL', 'padding', 'background']],
  ])('on %s the background uses modifiers that the system supports', (_, environment, expectedTypes) => {
    const { entries, colors } = createSummary();
    const { modifiers } = renderLayout({ entry: entries[0], colors }, environment).props;
    expect([...modifiers].map((modifier) => modifier.$type)).toEqual(expectedTypes);
  });

  test('a tap opens Home', () => {
    const { entries, colors } = createSummary();
    expect(JSON.stringify(renderLayout({ entry: entries[0], colors }, {}).props.modifiers)).toContain(
      'gradestep://home',
    );
  });
});

describe('Android', () => {
  async function runTask(summary, width, now = new Date(2026, 9, 7, 12)) {
    const storage = createMemoryStorage(
      new Map(summary ? [['gradestep:widget-summary', JSON.stringify(summary)]] : []),
    );
    const handleTask = createWidgetTaskHandler(storage, { getNow: () => now }, () =>
      createEmptyWidgetSummary(TODAY),
    );
    const renderWidget = jest.fn();
    await handleTask({ widgetAction: 'WIDGET_UPDATE', widgetInfo: { width }, renderWidget });
    return renderWidget.mock.calls[0][0];
  }

  function listTexts(element) {
    if (!element) return [];
    if (element.props.text) return [element.props.text];
    const children = element.type.__name__ ? [element.props.children].flat() : [element.type(element.props)];
    return children.flatMap(listTexts);
  }

  test.each(STATES)(
    'the %s state at the %s size shows its texts',
    async (_, size, summary, expectedTexts) => {
      expect(listTexts((await runTask(summary, size === 'small' ? 150 : 320)).light)).toEqual(expectedTexts);
    },
  );

  test('a later update draws the entry of that day', async () => {
    const { dark } = await runTask(createSummary(), 150, new Date(2026, 10, 19, 8));
    expect(listTexts(dark)).toContain('Fri, Nov 20 · tomorrow');
  });

  test('before the first launch it asks for the app to be opened', async () => {
    expect(listTexts((await runTask(undefined, 150)).light)).toContain('Open the app to set up your pay');
  });
});
