import { Directory, File, Paths } from 'expo-file-system';

/** Cropped images that are not sent yet. Unlike cache files, the system never evicts them. */
export interface ImageStore {
  /** Moves the file at `uri` into the store and returns its name. */
  saveImage(uri: string): Promise<string>;
  /** Do not persist the result: on iOS the directory's path changes with an app update. */
  getImageUri(fileName: string): string;
  /** Builds a multipart body with the image in its `file` field. */
  createUploadBody(fileName: string): Promise<FormData>;
  listFileNames(): string[];
  deleteImage(fileName: string): void;
}

const directory = new Directory(Paths.document, 'unsent-images');

export const imageStore: ImageStore = {
  async saveImage(uri) {
    directory.create({ idempotent: true });
    const file = new File(uri);
    const fileName = file.name;
    file.move(directory);
    return fileName;
  },

  getImageUri: (fileName) => new File(directory, fileName).uri,

  async createUploadBody(fileName) {
    const { exists, uri } = new File(directory, fileName);
    // The native client would report a missing file as a network error.
    if (!exists) throw new Error(`Stored image ${fileName} does not exist`);
    const body = new FormData();
    // React Native streams a file from this descriptor; the DOM typings only know Blob. Android
    // requires a type, and the server detects the format from the content.
    const descriptor = { uri, name: fileName, type: 'application/octet-stream' };
    body.append('file', descriptor as unknown as Blob);
    return body;
  },

  listFileNames: () => (directory.exists ? directory.list().map(({ name }) => name) : []),

  deleteImage: (fileName) => new File(directory, fileName).delete(),
};
