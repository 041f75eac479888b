import { createServer, type Server } from 'node:http';

import compression from 'compression';
import cors from 'cors';
import express from 'express';

/** Serves `tablesDirectory` at /tables with ETags and compression. It keeps no request log. */
export function createTableServer(tablesDirectory: string): Server {
  const app = express();
  app.disable('x-powered-by');
  // The browser preview runs on another port, and sends a conditional request.
  app.use(cors({ exposedHeaders: 'ETag', methods: 'GET' }));
  app.use(compression());
  app.use('/tables', express.static(tablesDirectory, { index: false }));
  return createServer(app);
}
