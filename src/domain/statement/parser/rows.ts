/** A run of text on a page, in points from the top left corner. `y` is the baseline. */
export interface TextItem {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Span {
  /** Upper case. */
  text: string;
  left: number;
  right: number;
}

export interface Row {
  words: Span[];
  /** The same text, split only at gaps wider than a space. */
  cells: Span[];
}

// Distances as fractions of the font height.
const BASELINE_TOLERANCE = 0.45;
const MAXIMUM_LETTER_GAP = 0.1;
const MAXIMUM_WORD_GAP = 0.7;

/** Positions within an item are interpolated, as if its font were monospaced. */
function splitIntoWords({ text, x, width }: TextItem): Span[] {
  const characterWidth = width / text.length;
  return [...text.matchAll(/\S+/g)].map((match) => ({
    text: match[0].toUpperCase(),
    left: x + match.index * characterWidth,
    right: x + (match.index + match[0].length) * characterWidth,
  }));
}

function joinSpans(spans: Span[], maximumGap: number, separator: string): Span[] {
  const joinedSpans: Span[] = [];
  for (const span of spans) {
    const previous = joinedSpans.at(-1);
    if (previous && span.left - previous.right <= maximumGap) {
      previous.text += separator + span.text;
      previous.right = span.right;
    } else {
      joinedSpans.push({ ...span });
    }
  }
  return joinedSpans;
}

function createRow(items: TextItem[]): Row {
  const height = items.reduce((smallest, item) => Math.min(smallest, item.height), Infinity);
  const fragments = items
    .flatMap(splitIntoWords)
    .sort((a, b) => a.left - b.left || a.right - b.right || Number(a.text > b.text) - Number(a.text < b.text))
    // Some writers imitate bold type by printing the text twice.
    .filter((span, index, spans) => {
      const previous = spans[index - 1];
      return previous?.text !== span.text || span.left - previous.left > height * MAXIMUM_LETTER_GAP;
    });
  const words = joinSpans(fragments, height * MAXIMUM_LETTER_GAP, '');
  return { words, cells: joinSpans(words, height * MAXIMUM_WORD_GAP, ' ') };
}

/** The rows of a page from top to bottom. Only positions matter, not the order of `items`. */
export function buildRows(items: readonly TextItem[]): Row[] {
  const sortedItems = items
    .filter(({ text }) => text.trim() !== '')
    .sort((a, b) => a.y - b.y || a.height - b.height);
  const groups: TextItem[][] = [];
  let lowestBaseline = -Infinity;
  for (const item of sortedItems) {
    if (item.y > lowestBaseline) {
      groups.push([]);
      lowestBaseline = item.y + item.height * BASELINE_TOLERANCE;
    }
    groups.at(-1)?.push(item);
  }
  return groups.map(createRow);
}

export function joinText(spans: readonly Span[]): string {
  return spans.map(({ text }) => text).join(' ');
}

/** The candidate that `span` lines up with best, whether the column is aligned left, right or centred. */
export function findAlignedSpan<Candidate extends Span>(
  span: Span,
  candidates: readonly Candidate[],
): Candidate | undefined {
  let alignedSpan: Candidate | undefined;
  let shortestDistance = Infinity;
  for (const candidate of candidates) {
    const leftOffset = span.left - candidate.left;
    const rightOffset = span.right - candidate.right;
    const distance = Math.min(
      Math.abs(leftOffset),
      Math.abs(rightOffset),
      Math.abs(leftOffset + rightOffset) / 2,
    );
    if (distance < shortestDistance) {
      alignedSpan = candidate;
      shortestDistance = distance;
    }
  }
  return alignedSpan;
}
