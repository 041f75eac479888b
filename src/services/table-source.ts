export type TableResponse =
  | { status: 'downloaded'; text: string; etag?: string }
  | { status: 'not_modified' }
  | { status: 'failed'; reason: 'timeout' | 'unreachable' | 'server_error' | 'too_large' };

export interface TableSource {
  /** With `etag`, the request is conditional. Never rejects. */
  fetchLatest(etag?: string): Promise<TableResponse>;
}
