import { getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
} from 'expo-image-picker';

import { baseName } from '@/domain/remotePath';

import { localFiles } from './localFiles';

// Each gives no files when the owner backs out.

export async function pickDocuments() {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return (assets ?? []).map(localFiles.picked);
}

export async function pickPhotos() {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images', 'videos'],
    allowsMultipleSelection: true,
    // JPEG rather than the HEIC that an iPhone keeps, which most browsers cannot show.
    preferredAssetRepresentationMode: Representation.Compatible,
  });
  return (assets ?? []).map(({ fileName, uri, file }) =>
    localFiles.picked({ name: fileName ?? baseName(uri), uri, file }),
  );
}
