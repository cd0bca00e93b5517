import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { readAllDrafts } from '@/hooks/data/useDraft';
import type { ImageStore } from '@/services/imageStore';
import { onSessionEnd } from '@/stores/session';

async function deleteUnusedImages(imageStore: ImageStore): Promise<void> {
  const fileNames = imageStore.listFileNames();
  if (fileNames.length === 0) return;
  const drafts = await readAllDrafts();
  for (const fileName of fileNames) {
    if (!drafts.some((draft) => draft.includes(fileName))) imageStore.deleteImage(fileName);
  }
}

/** Deletes at launch the stored images that no draft names, and all of them when a session ends. */
export function useImageStoreCleanup(): void {
  const { imageStore } = useServices();

  useEffect(() => {
    void deleteUnusedImages(imageStore);
    return onSessionEnd(() => {
      for (const fileName of imageStore.listFileNames()) imageStore.deleteImage(fileName);
    });
  }, [imageStore]);
}
