import { listValueTicks, sampleEvenly } from './scale';

test('value ticks are round values inside the range', () => {
  expect(listValueTicks(105_000, 162_000)).toEqual([120_000, 140_000, 160_000]);
});

test('an empty range has one tick', () => {
  expect(listValueTicks(0, 0)).toEqual([0]);
});

test('sampleEvenly keeps the first item and a constant interval', () => {
  expect(sampleEvenly([0, 1, 2, 3, 4, 5, 6], 3)).toEqual([0, 3, 6]);
});
