import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createHttpTableSource, createSecureTableSource } from '@/services/table-source.http';
import { profileRecord } from '@/store/profile';
import { getTables, loadTables, STORED_TABLES_KEY } from '@/store/tables/active-tables';
import { bundledTables } from '@/store/tables/bundled-tables';
import { checkTables } from '@/store/tables/check-tables';
import { tableStatusRecord } from '@/store/tables/table-status';

import { SAMPLE_PROFILES } from '../../dev/samples/profiles';
import { createMemoryStorage } from '../../dev/storage.fake';
import { createTableServer } from '../../server/table-server';

const TODAY = '2026-12-20';
const NEWER_VERSION = '2030.1';

let server;
let storageEntries;
let storage;
let tablesDirectory;

beforeEach(async () => {
  storageEntries = new Map();
  storage = createMemoryStorage(storageEntries);
  tablesDirectory = mkdtempSync(path.join(tmpdir(), 'gradestep-tables-'));
  tableStatusRecord.setValue({});
  profileRecord.setValue(SAMPLE_PROFILES.arlington.profile);
  await loadTables(storage);
});

afterEach(() => {
  server?.closeAllConnections();
  server?.close();
  rmSync(tablesDirectory, { recursive: true });
});

function serializeTables(changes = {}) {
  return JSON.stringify({ ...bundledTables, version: NEWER_VERSION, ...changes });
}

async function startServer(httpServer) {
  server = httpServer.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

function startRealServer(text) {
  writeFileSync(path.join(tablesDirectory, 'latest.json'), text);
  return startServer(createTableServer(tablesDirectory));
}

function runCheck(address, timeoutMilliseconds) {
  return checkTables(createHttpTableSource(address, timeoutMilliseconds), storage, TODAY);
}

function recordStatusCodes() {
  const statusCodes = [];
  server.on('request', (_, response) => response.on('finish', () => statusCodes.push(response.statusCode)));
  return statusCodes;
}

describe('with the real server', () => {
  test('newer tables become active and survive a relaunch', async () => {
    expect(await runCheck(await startRealServer(serializeTables()))).toEqual({ status: 'updated' });
    await loadTables(storage);
    expect(getTables().version).toBe(NEWER_VERSION);
  });

  test('the second check is answered with 304', async () => {
    const address = await startRealServer(serializeTables());
    const statusCodes = recordStatusCodes();
    await runCheck(address);
    expect(await runCheck(address)).toEqual({ status: 'current' });
    expect(statusCodes).toEqual([200, 304]);
  });

  test('tables that were lost from storage are downloaded again', async () => {
    const address = await startRealServer(serializeTables());
    await runCheck(address);
    storageEntries.set(STORED_TABLES_KEY, '{"tables":');
    await loadTables(storage);
    expect(await runCheck(address)).toEqual({ status: 'updated' });
  });

  test('the response is compressed', async () => {
    const response = await fetch(`${await startRealServer(serializeTables())}/tables/latest.json`);
    expect(response.headers.get('content-encoding')).toMatch(/gzip|br/);
  });

  test('the request has no query, cookie or custom header', async () => {
    const address = await startRealServer(serializeTables());
    const [[request]] = await Promise.all([once(server, 'request'), runCheck(address)]);
    expect(request.originalUrl).toBe('/tables/latest.json');
    expect(Object.keys(request.headers).sort()).toEqual([
      'accept',
      'accept-encoding',
      'connection',
      'host',
      'user-agent',
    ]);
  });

  test('an older version is not used', async () => {
    await runCheck(await startRealServer(serializeTables({ version: '2025.9' })));
    expect(getTables()).toBe(bundledTables);
  });

  test('unknown fields are ignored', async () => {
    expect(await runCheck(await startRealServer(serializeTables({ futureField: 1 })))).toEqual({
      status: 'updated',
    });
  });

  test('next year’s pay table gives the effect on the first paycheck that it pays', async () => {
    const nextYearTable = {
      ...bundledTables,
      year: 2027,
      effectiveDate: '2027-01-10',
      baseRates: bundledTables.baseRates.map((rates) => rates.map((rate) => rate + 1000)),
      otherPayTables: undefined,
      localTax: undefined,
    };
    await runCheck(await startRealServer(serializeTables({ otherPayTables: [nextYearTable] })));
    const { newPayYear, netChange } = tableStatusRecord.getValue().unseenEffect;
    expect(newPayYear).toBe(2027);
    // $1,000 of base pay is $51.34 of biweekly gross in this locality, and about 57% of it is kept.
    expect(netChange).toBeGreaterThan(25_00);
    expect(netChange).toBeLessThan(35_00);
  });

  test('a failed storage write keeps the previous tables', async () => {
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk full'));
    expect(await runCheck(await startRealServer(serializeTables()))).toEqual({
      status: 'failed',
      reason: 'storage',
    });
    expect(getTables()).toBe(bundledTables);
  });
});

const sendText = (getText) => (response) => response.end(getText());
const sendTables = (changes) => sendText(() => serializeTables(changes));

describe('with a faulty server', () => {
  test.each([
    ['404', 'server_error', (response) => response.writeHead(404).end()],
    ['500', 'server_error', (response) => response.writeHead(500).end()],
    [
      'a reset in the body',
      'unreachable',
      (response) => response.write('{"schemaVersion":', () => response.destroy()),
    ],
    ['a captive portal', 'not_tables', sendText(() => '<!doctype html><title>Sign in</title>')],
    ['truncated JSON', 'not_tables', sendText(() => serializeTables().slice(0, 50_000))],
    ['an unknown schema version', 'unknown_schema', sendTables({ schemaVersion: 2 })],
    ['an oversized body', 'too_large', sendTables({ padding: 'x'.repeat(2_000_000) })],
    [
      'absurd rates',
      'invalid',
      sendTables({ baseRates: bundledTables.baseRates.map((rates) => rates.map((rate) => rate * 100)) }),
    ],
    ['a missing grade', 'invalid', sendTables({ baseRates: bundledTables.baseRates.slice(1) })],
    [
      'steps that fall',
      'invalid',
      sendTables({ baseRates: bundledTables.baseRates.map((rates) => rates.toReversed()) }),
    ],
    [
      'no Rest of US',
      'invalid',
      sendTables({ localities: bundledTables.localities.filter(({ code }) => code !== 'RUS') }),
    ],
  ])('%s fails as %s and keeps the previous tables', async (_, expectedReason, respond) => {
    const address = await startServer(createServer((_request, response) => respond(response)));
    expect(await runCheck(address)).toEqual({ status: 'failed', reason: expectedReason });
    expect(getTables()).toBe(bundledTables);
    expect(storageEntries.size).toBe(0);
  });

  test('a request that hangs times out', async () => {
    expect(await runCheck(await startServer(createServer(() => {})), 100)).toEqual({
      status: 'failed',
      reason: 'timeout',
    });
  });
});

test('stored tables that are older than the bundled ones are not used', async () => {
  const tables = { ...bundledTables, version: '2025.1' };
  storageEntries.set(STORED_TABLES_KEY, JSON.stringify({ validatedBy: '2024.1', tables }));
  await loadTables(storage);
  expect(getTables()).toBe(bundledTables);
});

test.each([undefined, '', 'http://127.0.0.1'])(
  'a release build has no table source for the address %j',
  (address) => {
    expect(createSecureTableSource(address)).toBeUndefined();
  },
);
