import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker } from './types';

export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    // The system picker needs no permission. Cropping also re-encodes HEIC photos as JPEG.
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsEditing: true,
      aspect: [1, 1],
      quality: 0.85,
    });
    const asset = assets?.[0];
    if (!asset) return null;

    // React Native's FormData streams a file from this descriptor; the DOM types know only Blob.
    const descriptor = { uri: asset.uri, name: 'photo', type: asset.mimeType ?? 'image/jpeg' };
    return descriptor as unknown as Blob;
  },
};
