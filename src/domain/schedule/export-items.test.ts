import {
  createTestCalendar,
  createTestMark,
  createTestWheel,
} from '../../../tests/support/schedule-fixtures';
import { findExportRangeError, listExportItems } from './export-items';
import type { WorkCalendar } from './work-calendar';

function listCategories(calendar: WorkCalendar, date: string): string[] {
  return listExportItems(calendar, 'gsa', { startDate: date, endDate: date }).map((item) => item.category);
}

describe('listExportItems', () => {
  const wheel = createTestWheel('D');

  it('replaces a shift with its full day of leave', () => {
    const calendar = createTestCalendar({ wheel, marks: [createTestMark('2027-01-12', 'annual')] });
    expect(listCategories(calendar, '2027-01-12')).toEqual(['marks']);
  });

  it('keeps a shift with partial leave', () => {
    const calendar = createTestCalendar({ wheel, marks: [createTestMark('2027-01-12', 'sick', 2)] });
    expect(listCategories(calendar, '2027-01-12')).toEqual(['shifts', 'marks']);
  });

  it('omits the shift of an excused holiday', () => {
    expect(
      listCategories(createTestCalendar({ wheel: { ...wheel, worksHolidays: false } }), '2027-01-18'),
    ).toEqual(['holidays']);
  });

  it('omits the weekends of a fixed schedule', () => {
    expect(listCategories(createTestCalendar({ type: 'aws410' }), '2027-01-16')).toEqual([]);
  });
});

describe('findExportRangeError', () => {
  it('rejects an end before the start', () => {
    expect(findExportRangeError({ startDate: '2027-01-10', endDate: '2027-01-09' })).toBe('range_reversed');
  });

  it('rejects more than two years', () => {
    expect(findExportRangeError({ startDate: '2027-01-10', endDate: '2029-01-10' })).toBe('range_too_long');
  });
});
