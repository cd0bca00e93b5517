import { useServices } from '@/contexts/ServicesContext';

import type { ImageValue } from './imageValue';

export function useImageUri(image: ImageValue | null): string | null {
  const { imageStore } = useServices();
  if (image === null) return null;
  return 'url' in image ? image.url : imageStore.getImageUri(image.fileName);
}
