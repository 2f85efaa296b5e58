import { Platform } from 'react-native';
import { Path, Text, TSpan } from 'react-native-svg';
import { TEXT_FONT, type Drawn, type DrawnPath, type DrawnText } from '@/domain/board/drawing';
import { LIMITS } from '@/domain/board/limits';

/** Round ends and corners are slow to draw, and cannot be seen on a line of fewer pixels than this. */
const THINNEST_ROUNDED = 3;

function path({ d, color, opacity, strokeWidth }: DrawnPath, key: number, scale: number) {
  // Plain `opacity` would cost a phone a second bitmap.
  const alpha = opacity < 1 ? opacity : undefined;
  if (strokeWidth === 0) return <Path key={key} d={d} fill={color} fillOpacity={alpha} />;
  const isThin = strokeWidth * scale < THINNEST_ROUNDED;
  return (
    <Path
      key={key}
      d={d}
      fill="none"
      stroke={color}
      strokeOpacity={alpha}
      strokeWidth={strokeWidth}
      strokeLinecap={isThin ? 'square' : 'round'}
      strokeLinejoin={isThin ? 'bevel' : 'round'}
    />
  );
}

/** SVG closes up ordinary spaces, which would undo a student's columns. */
const NO_BREAK_SPACE = '\u00a0';

const RIGHT_TO_LEFT = /[\u0590-\u08ff]/;
const LEFT_TO_RIGHT_MARK = '\u200e';

/**
 * Android draws a letter at a time, which leaves Arabic unjoined, unless the text has a width to
 * wrap in. The mark keeps the line at the left of that width.
 */
function shaped(text: string) {
  if (Platform.OS !== 'android' || !RIGHT_TO_LEFT.test(text)) return text;
  return <TSpan inlineSize={LIMITS.span}>{LEFT_TO_RIGHT_MARK + text}</TSpan>;
}

function line({ x, y, text, size, color }: DrawnText, key: number) {
  return (
    <Text key={key} x={x} y={y} fill={color} fontSize={size} fontFamily={TEXT_FONT}>
      {shaped(text.replaceAll(' ', NO_BREAK_SPACE))}
    </Text>
  );
}

interface DrawnShapesProps {
  shapes: readonly Drawn[];
  /** Pixels to a board unit, if known. */
  scale?: number;
}

/** The paths and text of a drawing, for inside an `Svg`. Pictures are left to the caller. */
export function DrawnShapes({ shapes, scale = Infinity }: DrawnShapesProps) {
  return shapes.map((shape, index) => {
    if (shape.type === 'path') return path(shape, index, scale);
    return shape.type === 'text' ? line(shape, index) : null;
  });
}
