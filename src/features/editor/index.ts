export { BoardEditor } from './components/BoardEditor';
export type {
  BoardAction,
  BoardExtension,
  BoardParts,
  Drag,
  Editor,
  ExtensionProps,
  PictureProps,
  PointerTool,
  Sample,
} from './extension';
