import { Asset } from 'expo-asset';

import type { DocumentService } from '@/services/documents';

import type { DevSettingsStore } from './dev-settings';

/** While `picksSampleStatement` is on, a request for a PDF gets the sample statement and no picker opens. */
export function addSampleStatementSwitch(
  documents: DocumentService,
  settings: DevSettingsStore,
): DocumentService {
  return {
    async pickDocument(options) {
      if (!settings.getState().picksSampleStatement || options.mimeType !== 'application/pdf') {
        return documents.pickDocument(options);
      }
      const response = await fetch(
        Asset.fromModule(require('./samples/statements/sample-statement.pdf')).uri,
      );
      return { status: 'picked', bytes: new Uint8Array(await response.arrayBuffer()) };
    },
  };
}
