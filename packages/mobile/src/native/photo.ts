// Camera and photo library adapter. The picker itself scales the photo down.
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import type { PhotoAdapter } from '../services/device';

const JPEG_QUALITY = 0.8;

/** Without the permission, the iOS picker shows a black viewfinder. Android needs none. */
async function isCameraBlocked(): Promise<boolean> {
  return Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED;
}

export const photo: PhotoAdapter = {
  async pickPhoto({ source, maxSidePixels }) {
    if (source === 'camera' && (await isCameraBlocked())) {
      return { status: 'denied' };
    }
    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const response = await launchPicker({
      mediaType: 'photo',
      maxWidth: maxSidePixels,
      maxHeight: maxSidePixels,
      quality: JPEG_QUALITY,
      // Converts HEIC, which the server does not read, to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (response.didCancel) {
      return { status: 'cancelled' };
    }
    const asset = response.assets?.[0];
    if (!asset?.uri) {
      return { status: response.errorCode === 'permission' ? 'denied' : 'unavailable' };
    }
    const { uri, fileName = 'photo.jpg', type = 'image/jpeg', fileSize = 0 } = asset;
    return { status: 'picked', photo: { uri, name: fileName, type }, sizeBytes: fileSize };
  },

  async appendToFormData(formData, fieldName, file) {
    // React Native's FormData uploads a { uri, name, type } object; the DOM's types know only Blob.
    formData.append(fieldName, file as unknown as Blob);
  },
};
