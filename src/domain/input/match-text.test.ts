import { createTextSearch, normalizeText } from './match-text';

describe('normalizeText', () => {
  test.each([
    ['  St.Louis,  MO ', 'st louis mo'],
    ['Doña Ana', 'dona ana'],
    ['Prince George’s', 'prince georges'],
    ['Washington, D.C.', 'washington dc'],
    ['Fish & Wildlife', 'fish and wildlife'],
  ])('converts %j to %j', (text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });
});

describe('createTextSearch', () => {
  const titles = ['0343 Management and Program Analysis', '0340 Program Management', '0510 Accounting'];
  const search = createTextSearch(titles, (title) => title);

  test('matches word prefixes', () => {
    expect(search('ACC')).toEqual(['0510 Accounting']);
  });

  test('does not match inside a word', () => {
    expect(search('counting')).toEqual([]);
  });

  test('lists a phrase match before a match in another word order', () => {
    expect(search('program man')).toEqual([titles[1], titles[0]]);
  });

  test('lists every item for a blank query', () => {
    expect(search(' ')).toEqual(titles);
  });
});
