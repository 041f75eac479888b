import type { Position } from '../pay/position';
import { findSeries } from '../tables/selectors';
import type { Tables } from '../tables/tables-schema';

export type GradeInterval = 1 | 2;

/** Two-grade work advances through grades 5, 7, 9 and 11, and by single grades below and above them. */
const TWO_GRADE_RANGE = { first: 5, last: 11 };

/** Without a classified series, an even grade suggests one-grade work. */
export function getDefaultGradeInterval(tables: Tables, { series, grade }: Position): GradeInterval {
  return (
    findSeries(tables, series)?.gradeInterval ?? (grade % 2 === 0 && grade < TWO_GRADE_RANGE.last ? 1 : 2)
  );
}

export function getNextGrade(
  grade: number,
  gradeInterval: GradeInterval,
  fullPerformanceGrade: number,
): number {
  const skipsGrade = gradeInterval === 2 && grade >= TWO_GRADE_RANGE.first && grade < TWO_GRADE_RANGE.last;
  return Math.min(fullPerformanceGrade, skipsGrade ? Math.min(grade + 2, TWO_GRADE_RANGE.last) : grade + 1);
}
