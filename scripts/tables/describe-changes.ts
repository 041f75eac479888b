const MAXIMUM_EXAMPLE_COUNT = 5;

/** Rows are matched by the first of these keys that they have, so that an inserted row is one change. */
const IDENTITY_KEYS = ['code', 'tableNo', 'year'];

function getRowName(row: unknown, index: number): string {
  const fields: Record<string, unknown> = Object(row);
  const identityKey = IDENTITY_KEYS.find((key) => key in fields);
  return String(identityKey ? fields[identityKey] : index);
}

function collectLeaves(value: unknown, path: string, leaves: Map<string, unknown>): Map<string, unknown> {
  if (value === null || typeof value !== 'object') return leaves.set(path, value);
  const entries = Array.isArray(value)
    ? value.map((row, index) => [getRowName(row, index), row] as const)
    : Object.entries(value);
  for (const [key, child] of entries) collectLeaves(child, path ? `${path}.${key}` : key, leaves);
  return leaves;
}

/** One line for each top-level section that differs, followed by its first changed values. */
export function describeChanges(previousTables: unknown, tables: unknown): string[] {
  const previousLeaves = collectLeaves(previousTables, '', new Map());
  const leaves = collectLeaves(tables, '', new Map());
  const changesBySection = new Map<string, string[]>();
  for (const path of new Set([...leaves.keys(), ...previousLeaves.keys()])) {
    if (leaves.get(path) === previousLeaves.get(path)) continue;
    const [section = path] = path.split('.');
    const changes = changesBySection.get(section) ?? [];
    changes.push(`  ${path}: ${previousLeaves.get(path) ?? '(none)'} -> ${leaves.get(path) ?? '(none)'}`);
    changesBySection.set(section, changes);
  }
  return [...changesBySection].flatMap(([section, changes]) => [
    `${section}: ${changes.length} changed`,
    ...changes.slice(0, MAXIMUM_EXAMPLE_COUNT),
  ]);
}
