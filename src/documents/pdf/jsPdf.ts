import type { jsPDF } from 'jspdf';

/**
 * As it loads, jsPDF's PNG reader asks for a latin1 decoder, and on phones Expo's TextDecoder throws for all but UTF-8.
 * It decodes only a picture's comments with it, which are never used, so it is handed a UTF-8 one.
 */
export function loadJsPdf(): typeof jsPDF {
  const Decoder = globalThis.TextDecoder;
  globalThis.TextDecoder = function lent() {
    return new Decoder();
  } as unknown as typeof TextDecoder;
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would be hoisted above the loan
    return (require('jspdf') as { jsPDF: typeof jsPDF }).jsPDF;
  } finally {
    globalThis.TextDecoder = Decoder;
  }
}
