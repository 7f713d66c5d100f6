const FILE_TYPES = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    UTI: 'org.openxmlformats.spreadsheetml.sheet',
  },
  svg: { mimeType: 'image/svg+xml', UTI: 'public.svg-image' },
  dxf: { mimeType: 'image/vnd.dxf', UTI: 'public.data' },
  inp: { mimeType: 'application/octet-stream', UTI: 'public.data' },
  txt: { mimeType: 'text/plain', UTI: 'public.plain-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
  db: { mimeType: 'application/octet-stream', UTI: 'public.data' },
};

export type FileType = keyof typeof FILE_TYPES;

export interface OutgoingFile {
  /** Any text, without the extension. */
  name: string;
  /** Also the extension. */
  type: FileType;
  /** Text is written as UTF-8. */
  content: Uint8Array | string;
}

/** `share` opens the share sheet, and `save` asks for a folder. The web can only download. */
export type Delivery = 'share' | 'save' | 'download';

/** At three bytes a character, this stays under the 255 bytes that file systems allow. */
const MAX_NAME_LENGTH = 78;

/** What a file system or a file URI would read as something other than a letter. */
const NOT_IN_NAMES = /[\p{C}\s\\/:*?"<>|#%[\]{}^`]+/gu;

export function fileNameOf({ name, type }: Pick<OutgoingFile, 'name' | 'type'>): string {
  const plain = name.slice(0, MAX_NAME_LENGTH).replace(NOT_IN_NAMES, ' ');
  return `${plain.replace(/^[\s.]+|[\s.]+$/g, '') || 'plumbcalc'}.${type}`;
}

export function typeOf({ type }: OutgoingFile): { mimeType: string; UTI: string } {
  return FILE_TYPES[type];
}
