export const TOOL_NAMES = [
  'select',
  'hand',
  'pen',
  'highlighter',
  'eraser',
  'shape',
  'text',
] as const;

export type ToolName = (typeof TOOL_NAMES)[number];
