import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, type ImagePickerOptions } from 'expo-image-picker';
import { files } from '@/platform/files';
import type { PickedFile } from './types';

interface Asset {
  uri: string;
  /** Only on web. */
  file?: File;
  name?: string;
  fileName?: string | null;
  mimeType?: string;
}

export async function readAsset(asset: Asset): Promise<PickedFile> {
  return {
    blob: asset.file ?? (await files.fromUri(asset.uri)),
    name: asset.name ?? asset.fileName ?? asset.uri.slice(asset.uri.lastIndexOf('/') + 1),
    mimetype: asset.mimeType,
  };
}

/** The system's own picker, which needs no permission. Empty if the user cancelled. */
export async function pickFromGallery(options: ImagePickerOptions): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync(options);
  return Promise.all((assets ?? []).map(readAsset));
}

export async function pickDocuments(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return Promise.all((assets ?? []).map(readAsset));
}
