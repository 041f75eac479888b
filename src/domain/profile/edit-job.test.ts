import { bundledTables } from '@/store/tables/bundled-tables';

import { SAMPLE_PROFILES } from '../../../dev/samples/profiles';
import { getLocality } from '../pay/locality';
import { moveJob, setGradeAndStep } from './edit-job';

const { profile } = SAMPLE_PROFILES.maryland;

function moveTo(localityCode, town) {
  return moveJob(bundledTables, profile, { locality: getLocality(bundledTables, localityCode), town })
    .taxLocation;
}

test('a duty station in the same area keeps the home', () => {
  expect(moveTo('DCB', { name: 'Arlington', stateCode: 'VA', countyFips: '51013' })).toMatchObject({
    workStateCode: 'VA',
    homeLocalCodes: ['MD-24031'],
  });
});

test('a duty station in another area moves the home there', () => {
  expect(moveTo('DAY', { name: 'Dayton', stateCode: 'OH', countyFips: '39113' })).toMatchObject({
    homeStateCode: 'OH',
    homeLocalCodes: ['OH-21000'],
  });
});

test('an area without a town moves to its principal state', () => {
  expect(moveTo('DFW')).toMatchObject({ homeStateCode: 'TX', workStateCode: 'TX', homeLocalCodes: [] });
});

test('Rest of US without a town keeps the tax location', () => {
  expect(moveTo('RUS')).toEqual(profile.taxLocation);
});

test('another step drops the SF-50 salary', () => {
  expect(
    setGradeAndStep({ ...profile.position, salaryOverride: 150_000_00 }, 13, 6).salaryOverride,
  ).toBeUndefined();
});
