import { execFileSync } from 'node:child_process';
import path from 'node:path';

function runProbe(timeZone: string): Record<string, unknown> {
  const output = execFileSync(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, 'time-zone-probe.ts')],
    {
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    },
  );
  return JSON.parse(output);
}

describe.each([
  {
    timeZone: 'Pacific/Guam',
    springShift: { startTime: '2027-03-13T13:00:00.000Z', endTime: '2027-03-13T21:00:00.000Z' },
    autumnShift: { startTime: '2027-11-06T13:00:00.000Z', endTime: '2027-11-06T21:00:00.000Z' },
  },
  {
    timeZone: 'America/New_York',
    springShift: { startTime: '2027-03-14T04:00:00.000Z', endTime: '2027-03-14T11:00:00.000Z' },
    autumnShift: { startTime: '2027-11-07T03:00:00.000Z', endTime: '2027-11-07T12:00:00.000Z' },
  },
  {
    timeZone: 'Pacific/Honolulu',
    springShift: { startTime: '2027-03-14T09:00:00.000Z', endTime: '2027-03-14T17:00:00.000Z' },
    autumnShift: { startTime: '2027-11-07T09:00:00.000Z', endTime: '2027-11-07T17:00:00.000Z' },
  },
])('in $timeZone', ({ timeZone, springShift, autumnShift }) => {
  let results: Record<string, unknown>;

  beforeAll(() => {
    results = runProbe(timeZone);
  });

  it('keeps a wheel aligned across the start of daylight saving time', () => {
    expect(results.marchShiftCodes).toBe(`-${'DN--'.repeat(8)}DN`);
  });

  it('finds the same pay dates', () => {
    expect(results.marchPayDates).toEqual(['2027-03-12', '2027-03-26']);
  });

  it('converts local midnight back to the same date', () => {
    expect(results.localMidnightDate).toBe('2027-03-14');
  });

  it('clamps an added month to its last day', () => {
    expect(results.monthAfterJanuaryEnd).toBe('2027-02-28');
  });

  it('ends an overnight shift at 07:00 local time on the spring transition date', () => {
    expect(results.springShift).toEqual(springShift);
  });

  it('ends an overnight shift at 07:00 local time on the autumn transition date', () => {
    expect(results.autumnShift).toEqual(autumnShift);
  });
});
