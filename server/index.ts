import path from 'node:path';

import { DEFAULT_TABLE_SERVER_PORT } from './port';
import { createTableServer } from './table-server';

const port = Number(process.env.TABLES_PORT ?? DEFAULT_TABLE_SERVER_PORT);

createTableServer(path.join(__dirname, '../generated/tables')).listen(port, () => {
  console.log(`Serving http://localhost:${port}/tables/latest.json`);
});
