import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { CropRectangle, LocalImage } from '@/services/imagePicker';
import { useCropRequestStore } from '@/stores/cropRequest';

const MAX_UPLOAD_WIDTH = 1280;

export type SelectionProblem = 'denied' | 'unreadable';

interface ImageSelection {
  problem: SelectionProblem | null;
  selectImage: () => Promise<void>;
}

/** Picks an image, opens the crop screen, and passes the cropped, shrunken JPEG to `onSelect`. */
export function useImageSelection(
  aspectRatio: number,
  onSelect: (image: LocalImage) => void,
): ImageSelection {
  const { imagePicker } = useServices();
  const [problem, setProblem] = useState<SelectionProblem | null>(null);

  function reportUnreadableImage(): void {
    setProblem('unreadable');
  }

  function openCropScreen(image: LocalImage): void {
    // Android reports a size of zero or less for a file that it cannot decode.
    if (image.width <= 0 || image.height <= 0) return reportUnreadableImage();
    const onCrop = (crop: CropRectangle): void =>
      void imagePicker
        .cropImage(image, crop, MAX_UPLOAD_WIDTH)
        .then(onSelect, reportUnreadableImage);
    useCropRequestStore.setState({ request: { image, aspectRatio, onCrop } });
    router.push('/crop');
  }

  const resumeSelection = useEffectEvent(() =>
    imagePicker
      .getPendingImage()
      .then((image) => image && openCropScreen(image), reportUnreadableImage),
  );
  useEffect(() => void resumeSelection(), []);

  function selectImage(): Promise<void> {
    setProblem(null);
    return imagePicker.pickImage().then((result) => {
      if (result.status === 'denied') setProblem('denied');
      if (result.status === 'picked') openCropScreen(result.image);
    }, reportUnreadableImage);
  }

  return { problem, selectImage };
}
