import { useEffect, useRef, useState } from 'react';

import type { ParsedStatement } from '@/domain/statement/parser/parse-statement';
import type { PdfFailure, PdfProgress } from '@/services/pdf/read-pdf-text';
import { MAXIMUM_PDF_BYTES, readStatementPdf } from '@/services/pdf/read-statement-pdf';
import { useServices } from '@/services/services';
import { useToday } from '@/store/clock';

export type ImportFailure = PdfFailure | 'no_text' | 'not_a_statement' | 'too_large' | 'unreadable';

type ImportState =
  | { status: 'idle' }
  | { status: 'reading'; progress?: PdfProgress }
  | { status: 'failed'; failure: ImportFailure };

/** Picks a PDF and reads it. Leaving the screen cancels the import. */
export function useStatementImport(onParsed: (statement: ParsedStatement) => void) {
  const { documents } = useServices();
  const today = useToday();
  const [state, setState] = useState<ImportState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(undefined);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function pickAndRead(signal: AbortSignal) {
    const document = await documents.pickDocument({
      mimeType: 'application/pdf',
      maximumBytes: MAXIMUM_PDF_BYTES,
    });
    if (document.status !== 'picked') return document;
    return readStatementPdf(document.bytes, today, {
      signal,
      onProgress(progress) {
        if (!signal.aborted) setState({ status: 'reading', progress });
      },
    });
  }

  async function startImport() {
    const controller = new AbortController();
    controllerRef.current = controller;
    setState({ status: 'reading' });
    const result = await pickAndRead(controller.signal).catch(() => ({ status: 'unreadable' }) as const);
    if (controller.signal.aborted) return;

    const { status } = result;
    setState(
      status === 'parsed' || status === 'cancelled'
        ? { status: 'idle' }
        : { status: 'failed', failure: status },
    );
    if (status === 'parsed') onParsed(result.statement);
  }

  function cancelImport() {
    controllerRef.current?.abort();
    setState({ status: 'idle' });
  }

  return { state, startImport, cancelImport };
}
