import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

export type DeviceFile = Pick<Blob, 'size' | 'arrayBuffer' | 'text'>;

export const deviceFileOf = ({ uri }: DocumentPickerAsset): DeviceFile => new File(uri);
