import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { AppError } from '@/domain/errors';
import { fileNameFor } from '@/domain/library/fileName';
import { FILE_TYPES, type OutgoingFile } from './types';

/** The receiving app may read a file after the sheet closes, so each is kept until the next. */
function writeForSharing(name: string, content: OutgoingFile['content']): File {
  try {
    const folder = new Directory(Paths.cache, 'shared');
    if (folder.exists) folder.delete();
    folder.create();
    const file = new File(folder, name);
    file.create();
    file.write(content);
    return file;
  } catch (cause) {
    throw new AppError('fileNotSaved', {}, { cause });
  }
}

/** Hands a file to the person: the share sheet on a phone, a download in a browser. */
export async function shareFile({ title, extension, content }: OutgoingFile): Promise<void> {
  const name = fileNameFor(title, extension);
  const { uri } = writeForSharing(name, content);
  await shareAsync(uri, { ...FILE_TYPES[extension], dialogTitle: name });
}
