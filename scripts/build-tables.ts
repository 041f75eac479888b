// Validates data/ and writes the tables file that the app bundles and the server publishes.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { assembleTables, serializeTables } from './tables/assemble-tables';

const outputPath = path.join(__dirname, '../generated/tables/latest.json');

const tables = assembleTables();
const { json, byteCount, compressedByteCount } = serializeTables(tables);
mkdirSync(path.dirname(outputPath), { recursive: true });
writeFileSync(outputPath, json);
console.log(`Tables ${tables.version}: ${byteCount} bytes, ${compressedByteCount} compressed`);
