import Eraser from 'lucide-react-native/icons/eraser';
import Hand from 'lucide-react-native/icons/hand';
import Highlighter from 'lucide-react-native/icons/highlighter';
import MousePointer from 'lucide-react-native/icons/mouse-pointer-2';
import Pen from 'lucide-react-native/icons/pen';
import Shapes from 'lucide-react-native/icons/shapes';
import Type from 'lucide-react-native/icons/type';
import type { Glyph } from '@/design-system';
import type { Drag, Sample } from '../extension';
import type { EditorSession } from '../model/session';
import { startErasing } from './eraser';
import type { ToolName } from './names';
import { startHighlight, startPenStroke } from './pen';
import { startSelecting } from './select';
import { startShape } from './shape';
import { startText } from './text';

interface Tool {
  icon: Glyph;
  key: string;
  /** Without it, dragging moves the board. */
  start?: (editor: EditorSession, at: Sample) => Drag;
}

export const TOOLS: Record<ToolName, Tool> = {
  select: { icon: MousePointer, key: 'V', start: startSelecting },
  hand: { icon: Hand, key: 'H' },
  pen: { icon: Pen, key: 'P', start: startPenStroke },
  highlighter: { icon: Highlighter, key: 'M', start: startHighlight },
  eraser: { icon: Eraser, key: 'E', start: startErasing },
  shape: { icon: Shapes, key: 'S', start: startShape },
  text: { icon: Type, key: 'T', start: startText },
};
