import * as providers from '../../dev/samples/statements/providers';

export const SAMPLE_LAYOUTS = [
  { name: 'a DFAS statement', layout: 'dfas', pages: providers.DFAS_PAGES },
  { name: 'an NFC statement', layout: 'nfc', pages: providers.NFC_PAGES },
  { name: 'an Employee Express table', layout: 'employee_express', pages: providers.EMPLOYEE_EXPRESS_PAGES },
  {
    name: 'an accessible Employee Express form',
    layout: 'employee_express',
    pages: providers.ACCESSIBLE_EXPRESS_PAGES,
  },
  { name: 'an unknown layout', layout: 'unknown', pages: providers.UNKNOWN_LAYOUT_PAGES },
];

/** Asserts that `result` has exactly the figures that every synthetic statement prints. */
export function expectSampleFigures(result, layout) {
  expect(result.status).toBe('parsed');
  const { lines, ...figures } = result.statement;
  expect(figures).toEqual({
    layout,
    periodEnd: '2026-10-03',
    gross: 4318_40,
    net: 2688_78,
    leave: { annualHours: 186, sickHours: 412 },
    extraHours: {},
    hasMoreStatements: false,
  });
  expect(lines.map(({ code, amount }) => [code, amount]).sort()).toEqual([
    ['federal_tax', 559_86],
    ['fegli_basic', 18_40],
    ['fehb', 127_59],
    ['fers', 190_01],
    ['medicare', 60_77],
    ['social_security', 259_83],
    ['state_tax', 197_24],
    ['tsp_traditional', 215_92],
  ]);
}
