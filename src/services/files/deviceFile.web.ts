import type { DocumentPickerAsset } from 'expo-document-picker';
import { AppError } from '@/domain/errors';
import type { DeviceFile } from './deviceFile';

export function deviceFileOf({ uri, file }: DocumentPickerAsset): DeviceFile {
  // The picker's address for the file would keep it in memory for as long as the page lives.
  URL.revokeObjectURL(uri);
  if (!file) throw new AppError('fileAccessDenied');
  return file;
}
