/** A synthetic statement as tables of text, which either PDF writer can print. */
export interface Table {
  /** In points. A negative width right-aligns its column. */
  columnWidths: number[];
  rows: string[][];
}

export type Page = Table[];

export const PAGE_WIDTH = 612;
export const PAGE_HEIGHT = 792;
export const PAGE_MARGIN = 30;
export const FONT_SIZE = 8;
export const ROW_HEIGHT = 14;
export const CELL_PADDING = 4;

/** Each of `rowTexts` lists its cells, separated by semicolons. */
export function createTable(columnWidths: number[], ...rowTexts: string[]): Table {
  return { columnWidths, rows: rowTexts.map((rowText) => rowText.split(';').map((cell) => cell.trim())) };
}

export function createParagraph(...lines: string[]): Table {
  return createTable([PAGE_WIDTH - 2 * PAGE_MARGIN], ...lines);
}
