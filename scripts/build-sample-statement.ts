// Writes the PDF that the dev menu offers to the statement import.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { DFAS_PAGES } from '../dev/samples/statements/providers';
import { writePdf } from '../dev/samples/statements/write-pdf';

const OUTPUT_PATH = path.join(__dirname, '../dev/samples/statements/sample-statement.pdf');

void writePdf(DFAS_PAGES).then((bytes) => writeFileSync(OUTPUT_PATH, bytes));
