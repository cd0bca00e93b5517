import type { ImageStore } from '@/services/imageStore';

/** A 320 x 180 single-colour PNG, so that a real server accepts the upload. */
const uploadBase64 =
  'iVBORw0KGgoAAAANSUhEUgAAAUAAAAC0AQMAAADfKmdSAAAAA1BMVEUKfqTK6ouFAAAAHklEQVR42u3BMQEAAADCoPVPbQ0PoAAAAAAAAAB+DRzUAAG9+HBKAAAAAElFTkSuQmCC';

export function createFakeImageStore(): ImageStore {
  const fileNames = new Set<string>();
  let savedCount = 0;
  return {
    async saveImage() {
      savedCount += 1;
      const fileName = `cropped-${savedCount}.png`;
      fileNames.add(fileName);
      return fileName;
    },
    getImageUri: (fileName) => `file:///unsent-images/${fileName}`,
    async createUploadBody(fileName) {
      if (!fileNames.has(fileName)) throw new Error(`Stored image ${fileName} does not exist`);
      const bytes = Uint8Array.from(atob(uploadBase64), (character) => character.charCodeAt(0));
      const body = new FormData();
      body.append('file', new Blob([bytes], { type: 'image/png' }), fileName);
      return body;
    },
    listFileNames: () => [...fileNames],
    deleteImage: (fileName) => void fileNames.delete(fileName),
  };
}
