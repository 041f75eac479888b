import fc from 'fast-check';

import { createParagraph, createTable } from '../../../../dev/samples/statements/layout';
import { NFC_PAGES } from '../../../../dev/samples/statements/providers';
import { layOutPage } from '../../../../dev/samples/statements/write-pdf';
import { expectSampleFigures, SAMPLE_LAYOUTS } from '../../../../tests/support/statement-figures';
import { statementSchema } from '../statement';
import { parseHundredths } from './entries';
import { classifyDeduction } from './labels';
import { parseStatement } from './parse-statement';

const TODAY = '2026-10-07';
const PROPERTY_OPTIONS = { seed: 8, numRuns: 200 };

const layOutPages = (pages) => pages.map((page) => layOutPage(page, (text) => text.length * 4));
const parsePages = (...pages) => parseStatement(layOutPages(pages), TODAY).statement;
const shuffleValues = (values) => fc.shuffledSubarray(values, { minLength: values.length });

const TOTALS = createParagraph('Gross pay 1,000.00', 'Net pay 900.00');
const createDeductions = (...rows) => createTable([220, -70, -70], 'Deductions; Current; YTD', ...rows);

test.each([
  ['1,234.50', 1234_50],
  ['$1234.50', 1234_50],
  ['.50', 50],
  ['-12.32', -12_32],
  ['12.32-', -12_32],
  ['(12.32)', -12_32],
  ['111', undefined],
  ['4.4', undefined],
  ['$77,000', undefined],
])('parses the word %s as %s hundredths', (text, expected) => {
  expect(parseHundredths(text)).toBe(expected);
});

test.each([
  ['ROTH TSP-FERS', 'tsp_roth'],
  ['ROTH DED', 'tsp_roth'],
  ['FEGLI OPTNL AC', 'fegli_options'],
  ['82 OPT FEGLI-AGE BRACKET 3', 'fegli_options'],
  ['FEGLI - ADDITIONAL', 'fegli_options'],
  ['TAX, LOCAL', 'local_tax'],
  ['79 COUNTY TAX', 'local_tax'],
  ['86 DENTAL/VISION', 'dental_vision'],
  ['VISION PLAN', 'vision'],
  ['FSA-HC', 'health_care_fsa'],
  ['FSA-DC', 'dependent_care_fsa'],
  ['88 60 HEALTH SAVINGS', 'hsa'],
  ['TSP LOANS', 'other'],
  ['ALLOTMENT,SV', 'other'],
  ['ORG/UNION', 'other'],
  ['TSP MATCHING', undefined],
])('classifies the label %s as %s', (label, expected) => {
  expect(classifyDeduction(label)?.code).toBe(expected);
});

test('keeps an unknown deduction without the digits of its label', () => {
  const { lines } = parsePages([TOTALS, createDeductions('Parking permit 4471; 45.00; 90.00')]);

  expect(lines).toEqual([{ code: 'unclassified', label: 'PARKING PERMIT', amount: 45_00 }]);
});

test('replaces the label of an allotment, which can name a bank', () => {
  const { lines } = parsePages([TOTALS, createDeductions('Example Bank 000111222; 100.00; 200.00')]);

  expect(lines).toEqual([{ code: 'other', label: 'Allotment', amount: 100_00 }]);
});

test('keeps the sign of a refund', () => {
  const { lines } = parsePages([
    TOTALS,
    createDeductions('Federal tax; 112.32; 500.00', 'Dental; 12.32-; 40.00'),
  ]);

  expect(lines[1]).toEqual({ code: 'dental', amount: -12_32 });
});

test('ignores the personal details that a later page repeats', () => {
  const { lines } = parsePages(
    [TOTALS, createDeductions()],
    [createTable([220, -70], 'Pat Placeholder; 53.98')],
  );

  expect(lines).toEqual([]);
});

test('reads premium hours from the earnings', () => {
  const earnings = createTable(
    [130, -70, -70],
    'Earnings; Hours; Amount',
    'Overtime; 6.50; 350.87',
    'FLSA overtime; 6.50; 20.00',
    'Night diff; 24.00; 129.60',
  );

  expect(parsePages([TOTALS, earnings]).extraHours).toEqual({ overtime: 6.5, night: 24 });
});

test('takes the first of two amounts when a row does not line up with its header', () => {
  const deductions = createParagraph(
    'DEDUCTIONS',
    'TYPE CODE CURRENT YEAR TO DATE',
    'RETIRE, FERS KF 125.95 377.85',
  );

  expect(parsePages([TOTALS, deductions]).lines).toEqual([{ code: 'fers', amount: 125_95 }]);
});

test('reads an NFC table whose header is missing from the text', () => {
  const isHeader = ([firstCell]) => firstCell === 'ITEM' || firstCell === 'CODE';
  const page = NFC_PAGES[0].map((table) => ({ ...table, rows: table.rows.filter((row) => !isHeader(row)) }));

  expectSampleFigures(parseStatement(layOutPages([page]), TODAY), 'nfc');
});

test('reads only the first of two pay periods', () => {
  const laterPage = [
    createParagraph('Pay period ending 10/17/2026'),
    createDeductions('Medicare; 60.77; 99.00'),
  ];

  const statement = parsePages(...NFC_PAGES, laterPage);

  expect([statement.lines.length, statement.hasMoreStatements]).toEqual([8, true]);
});

describe.each(SAMPLE_LAYOUTS)('$name', ({ pages, layout }) => {
  test('gives the same result in any text order', () => {
    const textPages = layOutPages(pages);
    const expected = parseStatement(textPages, TODAY);

    fc.assert(
      fc.property(fc.tuple(...textPages.map(shuffleValues)), (shuffledPages) => {
        expect(parseStatement(shuffledPages, TODAY)).toEqual(expected);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 20 },
    );
  });

  test('gives the same figures when baselines vary by a point', () => {
    const textPages = layOutPages(pages).map((items) =>
      items.map((item, index) => ({ ...item, y: item.y + (index % 3) - 1 })),
    );

    expectSampleFigures(parseStatement(textPages, TODAY), layout);
  });
});

test('the order of the deduction rows does not change their amounts', () => {
  const rows = [
    'Federal tax; 50.00; 99.00',
    'Dental; ; 40.00',
    'OASDI; 30.00; 60.00',
    'Parking; 20.00; 20.00',
  ];

  fc.assert(
    fc.property(shuffleValues(rows), (shuffledRows) => {
      const { lines } = parsePages([TOTALS, createDeductions(...shuffledRows)]);
      expect(lines.map(({ code, amount }) => `${code} ${amount}`).sort()).toEqual([
        'federal_tax 5000',
        'social_security 3000',
        'unclassified 2000',
      ]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('arbitrary text never throws, and any result can be stored', () => {
  const sampleItems = SAMPLE_LAYOUTS.flatMap(({ pages }) => layOutPages(pages).flat());
  const coordinate = fc.oneof(fc.integer({ min: 0, max: 200 }), fc.double());
  const randomItem = fc.record({
    text: fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('999,999,999.99', ...sampleItems.map(({ text }) => text)),
    ),
    x: coordinate,
    y: coordinate,
    width: coordinate,
    height: coordinate,
  });
  const page = fc.tuple(fc.subarray(sampleItems), fc.array(randomItem)).map((parts) => parts.flat());
  const figuresSchema = statementSchema.partial();

  fc.assert(
    fc.property(fc.array(page, { maxLength: 2 }), (textPages) => {
      expect(figuresSchema.safeParse(parseStatement(textPages, TODAY).statement ?? {}).error).toBeUndefined();
    }),
    PROPERTY_OPTIONS,
  );
});
