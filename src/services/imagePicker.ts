import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ExpoImagePicker from 'expo-image-picker';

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
  /** Crops, shrinks to at most `maxWidth` pixels and encodes as JPEG. */
  cropImage(image: LocalImage, crop: CropRectangle, maxWidth: number): Promise<LocalImage>;
  /** Builds a multipart body with the JPEG in its `file` field. */
  createUploadBody(image: LocalImage): Promise<FormData>;
}

const jpegQuality = 0.8;

function getFirstImage(result: ExpoImagePicker.ImagePickerResult): LocalImage | null {
  const asset = result.assets?.[0];
  return asset ? { uri: asset.uri, width: asset.width, height: asset.height } : null;
}

export const imagePicker: ImagePicker = {
  async pickImage() {
    const permission = await ExpoImagePicker.requestMediaLibraryPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };

    const result = await ExpoImagePicker.launchImageLibraryAsync({ mediaTypes: ['images'] });
    const image = getFirstImage(result);
    return image ? { status: 'picked', image } : { status: 'cancelled' };
  },

  async getPendingImage() {
    const result = await ExpoImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? getFirstImage(result) : null;
  },

  async cropImage(image, crop, maxWidth) {
    const renderedImage = await ImageManipulator.manipulate(image.uri)
      .crop(crop)
      .resize({ width: Math.min(Math.round(crop.width), maxWidth) })
      .renderAsync();
    const { uri, width, height } = await renderedImage.saveAsync({
      format: SaveFormat.JPEG,
      compress: jpegQuality,
    });
    return { uri, width, height };
  },

  async createUploadBody({ uri }) {
    const body = new FormData();
    // React Native streams a file from this descriptor; the DOM typings only know Blob.
    body.append('file', { uri, name: 'image.jpg', type: 'image/jpeg' } as unknown as Blob);
    return body;
  },
};
