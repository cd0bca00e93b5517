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
    async cropImage(_image, crop) {
      fake.crops.push(crop);
      return 'file:///cropped.png';
    },
  };
  return fake;
}
