import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ExpoImagePicker from 'expo-image-picker';

import type { ImageOutput } from '@/constants/images';

export interface LocalImage {
  uri: string;
  width: number;
  height: number;
}

/** A rectangle in the source image's pixels. */
export interface CropRectangle {
  originX: number;
  originY: number;
  width: number;
  height: number;
}

export type PickImageResult =
  { status: 'picked'; image: LocalImage } | { status: 'cancelled' } | { status: 'denied' };

export interface ImagePicker {
  pickImage(): Promise<PickImageResult>;
  /** Returns the image that was picked while Android had destroyed the app's activity. */
  getPendingImage(): Promise<LocalImage | null>;
  /** Crops, shrinks and encodes `image`, and returns the URI of a cache file. */
  cropImage(image: LocalImage, crop: CropRectangle, output: ImageOutput): Promise<string>;
}

const jpegQuality = 0.8;

function getFirstImage(result: ExpoImagePicker.ImagePickerResult): LocalImage | null {
  const asset = result.assets?.[0];
  return asset ? { uri: asset.uri, width: asset.width, height: asset.height } : null;
}

/** Matches the library's permission errors and Android's "Permission Denial" exception. */
function isPermissionError(error: unknown): boolean {
  return error instanceof Error && /permission/i.test(error.message);
}

export const imagePicker: ImagePicker = {
  async pickImage() {
    // The system picker grants access to the chosen photo only, so no permission is requested.
    try {
      const result = await ExpoImagePicker.launchImageLibraryAsync({ mediaTypes: ['images'] });
      const image = getFirstImage(result);
      return image ? { status: 'picked', image } : { status: 'cancelled' };
    } catch (error) {
      if (isPermissionError(error)) return { status: 'denied' };
      throw error;
    }
  },

  async getPendingImage() {
    const result = await ExpoImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? getFirstImage(result) : null;
  },

  async cropImage(image, crop, { maxWidth, format }) {
    const renderedImage = await ImageManipulator.manipulate(image.uri)
      .crop(crop)
      .resize({ width: Math.min(Math.round(crop.width), maxWidth) })
      .renderAsync();
    const { uri } = await renderedImage.saveAsync({
      format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: jpegQuality,
    });
    return uri;
  },
};
