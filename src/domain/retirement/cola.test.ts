import { getColaPercent } from './cola';

test.each([
  [-0.4, 0],
  [1.3, 1.3],
  [2.8, 2],
  [3.6, 2.6],
])('a CPI change of %d percent gives a COLA of %d percent', (cpiChangePercent, expected) => {
  expect(getColaPercent(cpiChangePercent)).toBe(expected);
});
