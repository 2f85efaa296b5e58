import { createContext, use, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { Camera, Paper, Scene } from '@/domain/board';
import type { EditorSession, EditorState } from '../model/session';

export const EditorContext = createContext<EditorSession | null>(null);

export function useEditor(): EditorSession {
  const editor = use(EditorContext);
  if (!editor) throw new Error('useEditor needs the EditorContext that BoardEditor provides.');
  return editor;
}

export function useEditorState<Part>(pick: (state: EditorState) => Part): Part {
  return useStore(useEditor().state, pick);
}

/** Renders again on every frame of a pan, so keep it to small components. */
export function useCamera(): Camera {
  return useStore(useEditor().view.camera);
}

export function useParts() {
  return useStore(useEditor().parts);
}

export function useCanEdit(): boolean {
  const isViewer = useStore(useEditor().board.status, ({ scope }) => scope === 'view');
  return useEditorState(({ shownScene }) => !shownScene) && !isViewer;
}

export function useShownScene(): Scene {
  const { board } = useEditor();
  return useEditorState(({ shownScene }) => shownScene) ?? board.scene;
}

export function usePaper(scene: Scene): Paper {
  return useSyncExternalStore(scene.subscribe, () => scene.paper());
}
