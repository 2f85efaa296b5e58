import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { AppError } from '@/domain/errors';
import { pickedFileOf, type PickedFile } from '../files';
import { deviceFileOf } from '../files/deviceFile';
import { i18n } from '../i18n';

const OPTIONS: ImagePickerOptions = {
  mediaTypes: 'images',
  // An iPhone then hands over a JPEG, not a HEIC file that older WebViews cannot decode.
  preferredAssetRepresentationMode: Representation.Compatible,
  quality: 0.95,
};

function filesIn({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, file, fileName, mimeType = 'image/jpeg' }) => {
    const name = fileName ?? i18n.t('photoName', { ns: 'documents' });
    return pickedFileOf(deviceFileOf({ uri, file, name, lastModified: 0 }), name, mimeType);
  });
}

export function choosePhotos(): Promise<PickedFile[]> {
  const options = { ...OPTIONS, allowsMultipleSelection: true, selectionLimit: 10 };
  return launchImageLibraryAsync(options).then(filesIn, (cause: unknown) => {
    throw new AppError('photosRefused', {}, { cause });
  });
}

export async function takePhoto(): Promise<PickedFile[]> {
  if (!(await requestCameraPermissionsAsync()).granted) throw new AppError('cameraRefused');
  return filesIn(await launchCameraAsync(OPTIONS));
}
