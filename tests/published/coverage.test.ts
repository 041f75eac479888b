import { listValueFiles, readCases, readRows } from './published-values';

/** The files that a test in this directory reads. */
const TESTED_FILES_BY_DIRECTORY = {
  federal: /^(benefits|calendar|career|income_tax|pay_rates|retirement|withholding)\.json$/,
  pay: /^((base|locality)_rates_\d{4}|special_rates)\.csv$/,
  'state-tax': /^(withholding_published|annual_liability)\.json$/,
  'local-tax': /^(published|derived)_examples\.csv$/,
};

const directories = Object.entries(TESTED_FILES_BY_DIRECTORY);

test('the values directory has at least one case', () => {
  const cases = directories.flatMap(([directory, pattern]) =>
    listValueFiles(directory, pattern).flatMap<unknown>((name) =>
      name.endsWith('.csv') ? readRows(`${directory}/${name}`) : readCases(`${directory}/${name}`),
    ),
  );
  expect(cases.length).toBeGreaterThan(0);
});

test.each(directories)('a test reads every file in %s', (directory, pattern) => {
  expect(listValueFiles(directory, /\.(csv|json)$/).filter((name) => !pattern.test(name))).toEqual([]);
});
