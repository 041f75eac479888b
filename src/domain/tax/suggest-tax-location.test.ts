import type { TownReference } from '@/domain/geography/town-reference';
import { bundledTables } from '@/store/tables/bundled-tables';

import { findLocalTaxGaps } from './local-tax-gaps';
import { moveTaxLocation, suggestTaxLocation } from './suggest-tax-location';
import type { TaxLocation } from './tax-location';

const createTown = (name: string, stateCode: string, countyFips: string) => ({ name, stateCode, countyFips });
const ARLINGTON = createTown('Arlington', 'VA', '51013');
const LANCASTER_OHIO = createTown('Lancaster', 'OH', '39045');
const PITTSBURGH = createTown('Pittsburgh', 'PA', '42003');

const suggestForHome = (home: TownReference) => suggestTaxLocation(bundledTables, { home, work: ARLINGTON });
const listGapCodes = (location: TaxLocation) =>
  findLocalTaxGaps(bundledTables, location).map(({ code }) => code);

describe('suggestTaxLocation', () => {
  test.each([
    [createTown('Bethesda', 'MD', '24031'), ['MD-24031']],
    [createTown('Brooklyn', 'NY', '36047'), ['NY-51000']],
    [createTown('Saint Louis', 'MO', '29510'), ['MO-65000']],
    [createTown('Independence', 'MO', '29095'), []],
    [createTown('Columbus', 'OH', '39049'), ['OH-18000']],
    [createTown('Philadelphia', 'PA', '42101'), ['PA-510101']],
    [createTown('Carlisle', 'PA', '42041'), ['PA-210301']],
    [ARLINGTON, []],
  ])('a home in %j is in %j', (home, expectedCodes) => {
    expect(suggestForHome(home).homeLocalCodes).toEqual(expectedCodes);
  });

  test('a Kentucky workplace is in both its county and its city', () => {
    const work = createTown('Covington', 'KY', '21117');
    expect(suggestTaxLocation(bundledTables, { home: ARLINGTON, work }).workLocalCodes).toEqual([
      'KY-21117',
      'KY-17848',
    ]);
  });

  test('school districts with different resident rates leave only the home side open', () => {
    const location = suggestTaxLocation(bundledTables, { home: PITTSBURGH, work: PITTSBURGH });
    expect(findLocalTaxGaps(bundledTables, location)).toEqual([
      { code: 'pennsylvania_municipality_required', side: 'home', stateCode: 'PA' },
    ]);
  });
});

describe('findLocalTaxGaps', () => {
  test.each(['MD', 'IN'])('a %s resident needs a county, even with a typed rate of 0', (stateCode) => {
    const location = moveTaxLocation(bundledTables, suggestForHome(ARLINGTON), 'home', { stateCode });
    expect(listGapCodes({ ...location, typedLocalPercent: 0 })).toEqual(['county_required']);
  });

  test('an unlisted Ohio town is not assumed to be untaxed', () => {
    expect(listGapCodes(suggestForHome(LANCASTER_OHIO))).toEqual(['unlisted_ohio_town']);
  });

  test('a typed rate closes the Ohio gap', () => {
    expect(listGapCodes({ ...suggestForHome(LANCASTER_OHIO), typedLocalPercent: 0 })).toEqual([]);
  });

  test('a saved code that the tables lack is reported', () => {
    expect(listGapCodes({ ...suggestForHome(ARLINGTON), homeLocalCodes: ['VA-0'] })).toEqual([
      'unknown_jurisdiction',
    ]);
  });
});
