import { getDocumentAsync } from 'expo-document-picker';
import { AppError } from '@/domain/errors';
import { deviceFileOf, type DeviceFile } from './deviceFile';
import type { PickedFile } from './types';

function explainRefusal(cause: unknown): never {
  throw new AppError('fileAccessDenied', {}, { cause });
}

/** Also for files that arrive without the picker: pasted, dropped or photographed. */
export function pickedFileOf(file: DeviceFile, name: string, mimeType = ''): PickedFile {
  return {
    name,
    mimeType,
    size: file.size,
    bytes: () => file.arrayBuffer().then((buffer) => new Uint8Array(buffer), explainRefusal),
    text: () => file.text().catch(explainRefusal),
  };
}

/** Null when the person closes the picker. */
export async function pickFile(mimeTypes: string[] = ['*/*']): Promise<PickedFile | null> {
  const result = await getDocumentAsync({ type: mimeTypes, base64: false }).catch(explainRefusal);
  const asset = result.assets?.[0];
  return asset ? pickedFileOf(deviceFileOf(asset), asset.name, asset.mimeType) : null;
}
