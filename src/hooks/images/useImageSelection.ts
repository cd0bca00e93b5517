import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import type { ImageOutput } from '@/constants/images';
import { useServices } from '@/contexts/ServicesContext';
import type { CropRectangle, LocalImage } from '@/services/imagePicker';
import { useCropRequestStore } from '@/stores/cropRequest';

import type { ImageValue } from './imageValue';

type SelectionProblem = 'denied' | 'unreadable';

interface ImageSelection {
  problem: SelectionProblem | null;
  selectImage: () => void;
}

/** Picks an image, opens the crop screen, stores the result and passes it to `onSelect`. */
export function useImageSelection(
  output: ImageOutput,
  onSelect: (image: ImageValue) => void,
): ImageSelection {
  const { imagePicker, imageStore } = useServices();
  const [problem, setProblem] = useState<SelectionProblem | null>(null);

  function reportUnreadableImage(): void {
    setProblem('unreadable');
  }

  function openCropScreen(image: LocalImage): void {
    // Android reports a size of zero or less for a file that it cannot decode.
    if (image.width <= 0 || image.height <= 0) return reportUnreadableImage();
    const onCrop = (crop: CropRectangle): Promise<void> =>
      imagePicker
        .cropImage(image, crop, output)
        .then((uri) => imageStore.saveImage(uri))
        .then((fileName) => onSelect({ fileName }), reportUnreadableImage);
    useCropRequestStore.setState({ request: { image, aspectRatio: output.aspectRatio, onCrop } });
    router.navigate('/crop');
  }

  const resumeSelection = useEffectEvent(() =>
    imagePicker
      .getPendingImage()
      .then((image) => image && openCropScreen(image), reportUnreadableImage),
  );
  useEffect(() => void resumeSelection(), []);

  function selectImage(): void {
    setProblem(null);
    void imagePicker.pickImage().then((result) => {
      if (result.status === 'denied') setProblem('denied');
      if (result.status === 'picked') openCropScreen(result.image);
    }, reportUnreadableImage);
  }

  return { problem, selectImage };
}
