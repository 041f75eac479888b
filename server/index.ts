import path from 'node:path';

import { TABLE_SERVER_PORT } from './port';
import { createTableServer } from './table-server';

createTableServer(path.join(__dirname, '../generated/tables')).listen(TABLE_SERVER_PORT, () => {
  console.log(`Serving http://localhost:${TABLE_SERVER_PORT}/tables/latest.json`);
});
