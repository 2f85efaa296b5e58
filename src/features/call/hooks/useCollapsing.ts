import { useState } from 'react';
import { useStore } from 'zustand';
import { useSideways } from '@/design-system';
import { heightOf, widthOf, type Box } from '@/domain/board';
import type { Editor } from '@/features/editor';

/** What the tool's options need to clear the call. On a phone on its side they keep to the left. */
const ROOM = { below: 500, beside: 1008, besideSideways: 632 };

const holdsBoth = (area: Box, sideways: boolean) =>
  heightOf(area) >= ROOM.below || widthOf(area) >= (sideways ? ROOM.besideSideways : ROOM.beside);

/** The call is collapsed by choice, or for as long as the tool's options would cover its buttons. */
export function useCollapsing(editor: Editor) {
  const [chosen, setChosen] = useState(false);
  const optionsOpen = useStore(editor.state, (state) => state.optionsOpen);
  const sideways = useSideways();
  const cramped = useStore(
    editor.view.clear,
    (area) => area !== null && !holdsBoth(area, sideways),
  );
  const givesWay = cramped && optionsOpen;
  const collapsed = chosen || givesWay;

  function onToggle() {
    if (givesWay) editor.showOptions(false);
    setChosen(!collapsed);
  }

  return { collapsed, onToggle };
}
