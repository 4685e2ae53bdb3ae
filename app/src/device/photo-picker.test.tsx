import { Platform } from 'react-native';
import ImageCropPicker from 'react-native-image-crop-picker';
import { photoPicker } from './photo-picker.ts';

jest.mock('react-native-image-crop-picker', () => ({
  openCamera: jest.fn(),
  openPicker: jest.fn(),
  openCropper: jest.fn(),
  cleanSingle: jest.fn(async () => {}),
}));

const createImage = (path) => ({ path, width: 3000, height: 4000 });

afterEach(() => jest.clearAllMocks());

test.each([
  ['E_PICKER_CANCELLED', []],
  ['E_NO_CAMERA_PERMISSION', 'denied'],
  ['E_NO_LIBRARY_PERMISSION', 'denied'],
])('the error %s resolves to %j', async (code, expected) => {
  ImageCropPicker.openCamera.mockRejectedValue({ code });
  expect(await photoPicker.pickPhotos('camera', 'gallery')).toEqual(expected);
});

test('cancelling the crop deletes the captured file', async () => {
  ImageCropPicker.openCamera.mockResolvedValue(createImage('/cache/capture.jpg'));
  ImageCropPicker.openCropper.mockRejectedValue({ code: 'E_PICKER_CANCELLED' });
  await photoPicker.pickPhotos('camera', 'avatar');
  expect(ImageCropPicker.cleanSingle).toHaveBeenCalledWith('/cache/capture.jpg');
});

test('library files are deleted on release, except the owner’s originals on Android 9', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(28);
  ImageCropPicker.openPicker.mockResolvedValue([createImage('file:///a.jpg'), createImage('file:///b.jpg')]);
  for (const photo of await photoPicker.pickPhotos('library', 'gallery')) await photo.release();
  expect(ImageCropPicker.cleanSingle).toHaveBeenCalledTimes(Platform.select({ android: 0, ios: 2 }));
});
