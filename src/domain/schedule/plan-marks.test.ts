import { createTestCalendar, createTestMark } from '../../../tests/support/schedule-fixtures';
import { listLeaveCharges, recordPastCharges, sumLeaveHours } from './leave-charges';
import { planMarks, type MarkRequest } from './plan-marks';

const request: MarkRequest = {
  kind: 'annual',
  startDate: '2027-01-12',
  endDate: '2027-01-12',
  hours: null,
  note: '',
};

describe('planMarks', () => {
  it('charges each workday of a range its scheduled hours, and skips days off and holidays', () => {
    const plan = planMarks(createTestCalendar({ type: 'aws549' }), {
      ...request,
      startDate: '2027-01-14',
      endDate: '2027-01-19',
    });
    expect(plan).toMatchObject({
      totalHours: 26,
      marks: [
        { date: '2027-01-14', hours: 9 },
        { date: '2027-01-15', hours: 8 },
        { date: '2027-01-19', hours: 9 },
      ],
    });
  });

  it('defaults to the hours that other leave has not used', () => {
    const calendar = createTestCalendar({ marks: [createTestMark('2027-01-12', 'sick', 3)] });
    expect(planMarks(calendar, request)).toMatchObject({ totalHours: 5 });
  });

  it('makes the hours of an edited mark available again', () => {
    const mark = createTestMark('2027-01-12', 'sick');
    expect(
      planMarks(createTestCalendar({ marks: [mark] }), { ...request, replacedMarkId: mark.id }),
    ).toMatchObject({ totalHours: 8 });
  });

  it('allows a custom mark on a day off', () => {
    const plan = planMarks(createTestCalendar(), {
      ...request,
      kind: 'custom',
      startDate: '2027-01-10',
      endDate: '2027-01-10',
    });
    expect(plan).toMatchObject({ marks: [{ date: '2027-01-10', hours: 0 }] });
  });

  it.each<[string, Partial<MarkRequest>]>([
    ['range_reversed', { endDate: '2027-01-11' }],
    ['range_too_long', { endDate: '2028-01-13' }],
    ['hours_not_positive', { hours: 0 }],
    ['hours_above_day', { hours: 25 }],
    ['hours_above_schedule', { hours: 9 }],
    ['no_workdays', { startDate: '2027-01-16', endDate: '2027-01-18' }],
    ['already_on_leave', { startDate: '2027-01-13', endDate: '2027-01-13' }],
    ['already_holiday', { kind: 'holiday', startDate: '2027-01-18', endDate: '2027-01-18' }],
  ])('reports %s', (code, overrides) => {
    const calendar = createTestCalendar({ marks: [createTestMark('2027-01-13', 'annual')] });
    expect(planMarks(calendar, { ...request, ...overrides })).toMatchObject({ error: { code } });
  });
});

describe('listLeaveCharges', () => {
  const fridayLeave = createTestMark('2027-01-15', 'annual');

  it('charges nothing on a day that became a holiday', () => {
    const calendar = createTestCalendar({ marks: [fridayLeave, createTestMark('2027-01-15', 'holiday')] });
    expect(sumLeaveHours(listLeaveCharges(calendar, '2027-01-15'))).toBe(0);
  });

  it('charges nothing for planned leave on a day that a new pattern has off', () => {
    const calendar = createTestCalendar({
      type: 'aws410',
      patternChangeDate: '2027-01-11',
      marks: [fridayLeave],
    });
    expect(sumLeaveHours(listLeaveCharges(calendar, '2027-01-15'))).toBe(0);
  });

  it('charges a planned full day at the hours of the new pattern', () => {
    const calendar = createTestCalendar({
      type: 'aws410',
      marks: [{ ...createTestMark('2027-01-14', 'annual'), isFullDay: true }],
    });
    expect(sumLeaveHours(listLeaveCharges(calendar, '2027-01-14'))).toBe(10);
  });

  it('records the charged hours of past leave only', () => {
    const marks = [createTestMark('2027-01-12', 'annual', 12), createTestMark('2027-01-14', 'annual', 12)];
    const recordedMarks = recordPastCharges(createTestCalendar({ marks }), marks, '2027-01-13');
    expect(recordedMarks.map((mark) => mark.hours)).toEqual([8, 12]);
  });

  it('keeps the charge for leave taken before the pattern changed', () => {
    const calendar = createTestCalendar({
      type: 'aws410',
      patternChangeDate: '2027-02-01',
      marks: [fridayLeave],
    });
    expect(sumLeaveHours(listLeaveCharges(calendar, '2027-01-15'))).toBe(8);
  });
});
