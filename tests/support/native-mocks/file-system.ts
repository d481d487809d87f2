/** The content of each file, by URI. */
export const mockFiles = new Map<string, string>();

/** Serves as both File and Directory. */
class MockPath {
  uri: string;

  constructor(parent: { uri: string }, name: string) {
    this.uri = `${parent.uri}/${name}`;
  }

  create = jest.fn();

  write(content: string) {
    mockFiles.set(this.uri, content);
  }

  delete() {
    const uris = [...mockFiles.keys()].filter((uri) => uri.startsWith(this.uri));
    uris.forEach((uri) => mockFiles.delete(uri));
  }
}

jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache' } },
  Directory: MockPath,
  File: MockPath,
}));

beforeEach(() => mockFiles.clear());
