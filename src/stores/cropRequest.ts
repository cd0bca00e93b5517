import { create } from 'zustand';

import type { CropRectangle, LocalImage } from '@/services/imagePicker';

export interface CropRequest {
  image: LocalImage;
  aspectRatio: number;
  onCrop: (crop: CropRectangle) => Promise<void>;
}

/** Carries a picked image from an ImageField to the crop screen. */
export const useCropRequestStore = create<{ request: CropRequest | null }>(() => ({
  request: null,
}));
