import { parseCycle } from './parse-cycle';
import { BUILT_IN_SHIFTS } from './wheel';

describe('parseCycle', () => {
  it.each([
    'D D N N off off',
    'ddnn--',
    'ddnn—',
    ' D, D, N, N, OFF, OFF\n',
    'D\tD\tN\tN\tX\tX',
    'day/day/night/night/RDO/RDO',
    '2D 2N 2off',
    '2 days, 2 nights, 2 off',
  ])('parses %j', (text) => {
    expect(parseCycle(text, BUILT_IN_SHIFTS)).toEqual({ cycle: ['D', 'D', 'N', 'N', 'OFF', 'OFF'] });
  });

  it('prefers a custom shift code to a day-off spelling', () => {
    const extraShift = { code: 'X', name: 'Extra', color: 'red', startMinute: 0, hours: 4 } as const;
    expect(parseCycle('x-', [extraShift])).toEqual({ cycle: ['X', 'OFF'] });
  });

  it('reports blank text as empty', () => {
    expect(parseCycle(' , ', BUILT_IN_SHIFTS)).toEqual({ error: { code: 'cycle_empty' } });
  });

  it('reports the day count of a cycle above 56 days', () => {
    expect(parseCycle('D'.repeat(57), BUILT_IN_SHIFTS)).toEqual({
      error: { code: 'cycle_too_long', dayCount: 57 },
    });
  });

  it('rejects a huge repeat count without expanding it', () => {
    expect(parseCycle('99999999999D', BUILT_IN_SHIFTS)).toMatchObject({ error: { code: 'cycle_too_long' } });
  });

  it('reports the whole word that contains an unknown code', () => {
    expect(parseCycle('D D Dusk', BUILT_IN_SHIFTS)).toEqual({
      error: { code: 'cycle_unknown_code', text: 'DUSK' },
    });
  });
});
