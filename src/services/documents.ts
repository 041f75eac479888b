export type PickedDocument = { status: 'picked'; bytes: Uint8Array } | { status: 'cancelled' | 'too_large' };

export interface DocumentService {
  /** Lets the user choose a file and reads it into memory, leaving no copy. Rejects when the file is unreadable. */
  pickDocument(options: { mimeType: string; maximumBytes: number }): Promise<PickedDocument>;
}
