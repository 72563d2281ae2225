import * as ImagePicker from 'expo-image-picker';

import type { Camera, ImageFile, PermissionStatus } from '../images';

function toPermissionStatus({
  granted,
  canAskAgain,
  status,
}: ImagePicker.PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  if (!canAskAgain) return 'blocked';
  return status === ImagePicker.PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
}

function toImageFiles({ assets }: ImagePicker.ImagePickerResult): ImageFile[] {
  return (assets ?? []).map(({ uri, width, height }) => ({ uri, width, height }));
}

export const camera: Camera = {
  getPermission: async () => toPermissionStatus(await ImagePicker.getCameraPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await ImagePicker.requestCameraPermissionsAsync()),
  async takePhoto() {
    const [image] = toImageFiles(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
    return image ?? null;
  },
  pickImages: async ({ allowsMultiple }) =>
    toImageFiles(
      await ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: allowsMultiple,
      }),
    ),
  async getPendingImages() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? toImageFiles(result) : [];
  },
};
