// `unpdf/pdfjs` is import-only, so a lazy `require` must go through this module.
import { getDocument } from 'unpdf/pdfjs';

// PDF.js calls `structuredClone(value, null)`. Expo's polyfill throws on null, and the load then never settles.
const cloneValue = globalThis.structuredClone;
globalThis.structuredClone = (value, options) => cloneValue(value, options ?? undefined);

/** Starts loading a document for text extraction only. PDF.js takes ownership of `bytes`. */
export function loadDocument(bytes: Uint8Array) {
  const options = {
    data: bytes,
    useWasm: false,
    isEvalSupported: false,
    useSystemFonts: true,
    disableFontFace: true,
    verbosity: 0,
  };
  return getDocument(options);
}
