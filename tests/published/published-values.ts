import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';

const VALUES_DIRECTORY = path.resolve(
  process.env.PUBLISHED_VALUES_DIRECTORY || path.join(__dirname, 'values'),
);

interface PublishedCase<Input = never, Expected = Record<string, unknown>> {
  id: string;
  kind: string;
  input: Input;
  expected: Expected;
  /** Dollars. */
  tolerance?: number;
}

/** Calls product code with a case's `input`, and returns at least the keys of its `expected`, in the same units. */
type CaseHandler = (input: never) => Record<string, unknown>;

function readText(relativePath: string): string | undefined {
  const filePath = path.join(VALUES_DIRECTORY, relativePath);
  return existsSync(filePath) ? readFileSync(filePath, 'utf8') : undefined;
}

/** The names of the files in `relativeDirectory` that match `pattern`. */
export function listValueFiles(relativeDirectory: string, pattern: RegExp): string[] {
  const directory = path.join(VALUES_DIRECTORY, relativeDirectory);
  return existsSync(directory) ? readdirSync(directory).filter((name) => pattern.test(name)) : [];
}

/** An absent file has no cases. */
export function readCases<Case = PublishedCase>(relativePath: string): Case[] {
  const text = readText(relativePath);
  return text === undefined ? [] : JSON.parse(text).cases;
}

/** An absent file has no rows. */
export function readRows<Column extends string>(relativePath: string): Record<Column, string>[] {
  return parse(readText(relativePath) ?? '', { columns: true, bom: true });
}

/** Compares within `tolerance`, ignoring binary floating-point error. */
export function expectWithinTolerance(actual: number, expected: number, tolerance = 0): void {
  const isWithinTolerance = Math.abs(actual - expected) <= tolerance + 1e-9;
  expect(isWithinTolerance ? expected : actual).toBe(expected);
}

/** Defines one test for each of `cases`, or one skipped test when there are none. */
export function testEachCase<Case>(
  title: string,
  cases: Case[],
  getName: (publishedCase: Case, index: number) => string,
  checkCase: (publishedCase: Case) => void,
): void {
  describe(title, () => {
    if (cases.length === 0) test.skip('has no cases', () => {});
    cases.forEach((publishedCase, index) =>
      test(getName(publishedCase, index), () => checkCase(publishedCase)),
    );
  });
}

/** Tests every case of a federal JSON file with the handler of its `kind`. A kind without a handler fails. */
export function testPublishedCases(relativePath: string, handlersByKind: Record<string, CaseHandler>): void {
  testEachCase(
    relativePath,
    readCases(relativePath),
    (publishedCase) => publishedCase.id,
    ({ kind, input, expected, tolerance }) => {
      const handler = handlersByKind[kind];
      if (!handler) throw new Error(`${relativePath} has no handler for case kind "${kind}".`);
      const actual = handler(input);
      for (const [key, expectedValue] of Object.entries(expected)) {
        const actualValue = actual[key];
        if (typeof expectedValue === 'number' && typeof actualValue === 'number') {
          expectWithinTolerance(actualValue, expectedValue, tolerance);
        } else {
          expect({ [key]: actualValue }).toEqual({ [key]: expectedValue });
        }
      }
    },
  );
}
