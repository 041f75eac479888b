import { loadGazetteer } from './gazetteer';

const { searchPlaces } = loadGazetteer();

function listLabels(query: string): string[] {
  return searchPlaces(query).map((place) => `${place.name}, ${place.stateCode}`);
}

test.each([
  ['st louis', 'St. Louis, MO'],
  ['Saint Louis, MO', 'St. Louis, MO'],
  ['  ST.LOUIS  missouri ', 'St. Louis, MO'],
  ['ft meade', 'Fort Meade, MD'],
  ['fort meade fl', 'Fort Meade, FL'],
  ['washington dc', 'Washington, DC'],
  ['Washington, D.C., USA', 'Washington, DC'],
  ['washington', 'Washington, DC'],
  ['dc', 'Washington, DC'],
  ['Arlington', 'Arlington, VA'],
  ['arlington tex', 'Arlington, TX'],
  ['wright patt', 'Wright-Patterson Air Force Base, OH'],
  ['robins afb', 'Robins Air Force Base, GA'],
  ['montgomery county md', 'Montgomery County, MD'],
  ['prince georges co', "Prince George's County, MD"],
  ['nyc', 'New York, NY'],
  ['new york', 'New York, NY'],
  ['port washington', 'Port Washington, NY'],
  ['charleston west virginia', 'Charleston, WV'],
  ['mc lean va', 'McLean, VA'],
  ['o fallon il', "O'Fallon, IL"],
  ['mayaguez', 'Mayagüez, PR'],
  ['29 palms', 'Marine Corps Air Ground Combat Center Twentynine Palms, CA'],
  ['20001', 'Washington, DC'],
  ['20001-1234', 'Washington, DC'],
  ['Bethesda, MD 20814', 'Bethesda, MD'],
  ['Bethesda, MD 208', 'Bethesda, MD'],
])('ranks %j as %s', (query, expected) => {
  expect(listLabels(query)[0]).toBe(expected);
});

test('lists the primary county of a town first', () => {
  expect(searchPlaces('wpafb')).toEqual([
    {
      name: 'Wright-Patterson Air Force Base',
      stateCode: 'OH',
      kind: 'installation',
      counties: [
        { fips: '39057', name: 'Greene County' },
        { fips: '39113', name: 'Montgomery County' },
      ],
    },
  ]);
});

test('completes a partial ZIP code', () => {
  expect(
    searchPlaces('2000')
      .map((place) => place.zipCode)
      .slice(0, 2),
  ).toEqual(['20001', '20002']);
});

test('lists the largest towns of a state for its name alone', () => {
  expect(listLabels('new mexico')).toContain('Albuquerque, NM');
});

test('lists a place once when several of its names match', () => {
  expect(listLabels('meade md')).toEqual(['Fort Meade, MD']);
});

test.each(['', ' , ', 'zzyzzq', '00000', '\t\n', 'a'.repeat(121)])('has no result for %j', (query) => {
  expect(searchPlaces(query)).toEqual([]);
});

test('a name with an accent keeps its spelling', () => {
  expect(loadGazetteer().searchPlaces('mayaguez pr')[0].name).toBe('Mayagüez');
});
