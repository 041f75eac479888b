import { checkBirthDate, checkSeparationDate, checkServiceDate } from './date-checks';

const TODAY = '2027-01-10';

test.each([
  ['2020-01-01', 'too_young'],
  ['1920-01-01', 'too_old'],
  ['1980-06-15', undefined],
])('birth date %s has problem %s', (birthDate, expected) => {
  expect(checkBirthDate(birthDate, TODAY)).toBe(expected);
});

test('service cannot begin in childhood', () => {
  expect(checkServiceDate('1990-01-01', '1980-06-15')).toBe('service_before_working_age');
});

test.each([
  ['2004-12-31', 'separation_before_service'],
  ['2027-01-09', 'separation_in_past'],
  ['2070-06-16', 'separation_too_late'],
  [TODAY, undefined],
])('separation date %s has problem %s', (separationDate, expected) => {
  const facts = { birthDate: '1980-06-15', serviceDate: '2005-01-01' };
  expect(checkSeparationDate(separationDate, facts, TODAY)).toBe(expected);
});
