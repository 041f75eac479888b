// Metro defers a named import until its first use; the default import would evaluate axios at launch.
import { create as createHttpClient, HttpStatusCode, isAxiosError } from 'axios';

import { MAXIMUM_TABLES_BYTES } from '@/domain/tables/tables-schema';

import type { TableSource } from './table-source';

const TABLES_PATH = '/tables/latest.json';
const TIMEOUT_MILLISECONDS = 10_000;

/** `address` is the server's base address, or the address of the file itself. */
export function createHttpTableSource(
  address: string,
  timeoutMilliseconds = TIMEOUT_MILLISECONDS,
): TableSource {
  const url = address.endsWith('.json') ? address : address.replace(/\/+$/, '') + TABLES_PATH;
  return {
    async fetchLatest(etag) {
      const controller = new AbortController();
      let abortReason: 'timeout' | 'too_large' | undefined;
      function abortRequest(reason: 'timeout' | 'too_large') {
        abortReason = reason;
        controller.abort();
      }
      // One deadline covers the whole download; a server that trickles bytes cannot extend it.
      const timeoutId = setTimeout(() => abortRequest('timeout'), timeoutMilliseconds);

      try {
        const response = await createHttpClient().get<string>(url, {
          signal: controller.signal,
          responseType: 'text',
          withCredentials: false,
          headers: { 'If-None-Match': etag },
          validateStatus: (status) => status === HttpStatusCode.Ok || status === HttpStatusCode.NotModified,
          onDownloadProgress({ loaded }) {
            if (loaded > MAXIMUM_TABLES_BYTES) abortRequest('too_large');
          },
        });
        if (response.status === HttpStatusCode.NotModified) return { status: 'not_modified' };
        // Progress counts compressed bytes.
        if (response.data.length > MAXIMUM_TABLES_BYTES) return { status: 'failed', reason: 'too_large' };
        return { status: 'downloaded', text: response.data, etag: response.headers.etag };
      } catch (error) {
        const isServerError =
          isAxiosError(error) && (error.response?.status ?? 0) >= HttpStatusCode.MultipleChoices;
        return { status: 'failed', reason: abortReason ?? (isServerError ? 'server_error' : 'unreachable') };
      } finally {
        clearTimeout(timeoutId);
      }
    },
  };
}

/** The source of a release build: undefined unless `address` uses HTTPS. */
export function createSecureTableSource(address: string | undefined): TableSource | undefined {
  const trimmedAddress = address?.trim() ?? '';
  return /^https:\/\//i.test(trimmedAddress) ? createHttpTableSource(trimmedAddress) : undefined;
}
