import type {
  CropRectangle,
  ImagePicker,
  LocalImage,
  PickImageResult,
} from '@/services/imagePicker';

export interface FakeImagePicker extends ImagePicker {
  pickResult: PickImageResult;
  pendingImage: LocalImage | null;
  crops: CropRectangle[];
}

/** A 320 x 180 single-colour PNG, so that a real server accepts the upload. */
const uploadBase64 =
  'iVBORw0KGgoAAAANSUhEUgAAAUAAAAC0AQMAAADfKmdSAAAAA1BMVEUKfqTK6ouFAAAAHklEQVR42u3BMQEAAADCoPVPbQ0PoAAAAAAAAAB+DRzUAAG9+HBKAAAAAElFTkSuQmCC';

export function createFakeImagePicker(): FakeImagePicker {
  const fake: FakeImagePicker = {
    pickResult: {
      status: 'picked',
      image: { uri: 'file:///photo.jpg', width: 4000, height: 3000 },
    },
    pendingImage: null,
    crops: [],
    pickImage: async () => fake.pickResult,
    getPendingImage: async () => fake.pendingImage,
    async cropImage(_image, crop, maxWidth) {
      fake.crops.push(crop);
      const width = Math.min(crop.width, maxWidth);
      const height = Math.round((width * crop.height) / crop.width);
      return { uri: 'file:///cropped.jpg', width, height };
    },
    async createUploadBody() {
      const bytes = Uint8Array.from(atob(uploadBase64), (character) => character.charCodeAt(0));
      const body = new FormData();
      body.append('file', new Blob([bytes], { type: 'image/png' }), 'image.png');
      return body;
    },
  };
  return fake;
}
