// Stands in for the native file modules, after their own types. Files are kept by their URI.
const mockNative = { files: new Map(), share: jest.fn(), pickFile: jest.fn(), pickFolder: jest.fn() };

jest.mock('expo-sharing', () => ({ shareAsync: mockNative.share }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: mockNative.pickFile }));
jest.mock('expo-file-system', () => {
  class File {
    constructor(...parts) {
      Object.assign(this, { name: parts.at(-1), uri: parts.join('/') });
    }
    get size() {
      return mockNative.files.get(this.uri).length;
    }
    bytes = async () => mockNative.files.get(this.uri);
    create() {}
    write(content) {
      mockNative.files.set(this.uri, content);
    }
  }
  return {
    File,
    Paths: { cache: 'cache', document: 'documents' },
    Directory: { pickDirectoryAsync: () => mockNative.pickFolder(File) },
  };
});

beforeEach(() => {
  mockNative.files.clear();
  mockNative.share.mockReset();
});

export const native = mockNative;
