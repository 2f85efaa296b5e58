import { Button, size, useRoomFor, type ButtonProps, type Glyph } from '@/design-system';

/** An action beside a screen's title. On a phone there is room only for its icon. */
export function HeaderButton(props: ButtonProps & { icon: Glyph }) {
  return <Button iconOnly={!useRoomFor(size.wideWindow)} {...props} />;
}
