import { randomUUID } from 'expo-crypto';

import type { ImageStore } from '@/services/imageStore';

const keyPrefix = 'dareecha.dev.image.';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function encodeDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Keeps each image in localStorage as a data URL, so that it survives a reload. */
export const previewImageStore: ImageStore = {
  async saveImage(uri) {
    const fileName = randomUUID();
    localStorage.setItem(keyPrefix + fileName, await encodeDataUrl(await readBlob(uri)));
    return fileName;
  },
  getImageUri: (fileName) => localStorage.getItem(keyPrefix + fileName) ?? '',
  async createUploadBody(fileName) {
    const dataUrl = localStorage.getItem(keyPrefix + fileName);
    if (dataUrl === null) throw new Error(`Stored image ${fileName} does not exist`);
    const body = new FormData();
    body.append('file', await readBlob(dataUrl), fileName);
    return body;
  },
  listFileNames: () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(keyPrefix))
      .map((key) => key.slice(keyPrefix.length)),
  deleteImage: (fileName) => localStorage.removeItem(keyPrefix + fileName),
};
