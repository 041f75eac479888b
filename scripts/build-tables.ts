// Validates data/ and writes the tables file that the app bundles and the server publishes.
// Prints what changed since the file named by the first argument, or else since the previous build.
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { assembleTables, serializeTables } from './tables/assemble-tables';
import { describeChanges } from './tables/describe-changes';

const outputPath = path.join(__dirname, '../generated/tables/latest.json');
const previousPath = process.argv[2] ?? (existsSync(outputPath) ? outputPath : undefined);

const tables = assembleTables();
const { json, byteCount, compressedByteCount } = serializeTables(tables);

if (previousPath) {
  const previousTables = JSON.parse(readFileSync(previousPath, 'utf8'));
  const changes = describeChanges(previousTables, JSON.parse(json));
  changes.forEach((line) => console.log(line));
  if (changes.length > 0 && previousTables.version === tables.version) {
    console.warn(
      `Installed apps ignore these changes until version ${tables.version} is raised in data/release.json.`,
    );
  }
}

mkdirSync(path.dirname(outputPath), { recursive: true });
writeFileSync(outputPath, json);
console.log(`Tables ${tables.version}: ${byteCount} bytes, ${compressedByteCount} compressed`);
