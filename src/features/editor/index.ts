export { BoardEditor } from './components/BoardEditor';
export { SIDE_PANEL_WIDTH } from './extension';
export type {
  BoardExtension,
  BoardParts,
  Drag,
  Editor,
  ExtensionProps,
  PictureProps,
} from './extension';
export { useSideways } from './hooks/useSideways';
