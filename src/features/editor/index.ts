export { BoardEditor } from './components/BoardEditor';
export type {
  BoardExtension,
  BoardParts,
  Drag,
  Editor,
  ExtensionProps,
  PictureProps,
} from './extension';
