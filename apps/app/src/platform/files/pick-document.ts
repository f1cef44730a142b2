import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './types.ts';

export async function pickDocument(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const [asset] = assets ?? [];
  return asset
    ? { name: asset.name, sizeBytes: asset.size, content: asset.file ?? asset.uri }
    : null;
}
