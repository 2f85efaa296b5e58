import { Button, useRoomFor, useWideWindow, type ButtonProps, type Glyph } from '@/design-system';

const ROOM_FOR_LABELS = 600;

/** An action beside a screen's title. On a phone there is room only for its icon. */
export function HeaderButton(props: ButtonProps & { icon: Glyph }) {
  const [wide, roomy] = [useWideWindow(), useRoomFor(ROOM_FOR_LABELS)];
  return <Button iconOnly={!wide || !roomy} {...props} />;
}
