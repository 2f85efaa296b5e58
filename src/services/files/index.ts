export { pickedFileOf, pickFile } from './pickFile';
export { shareFile } from './shareFile';
export type { OutgoingFile, PickedFile } from './types';
