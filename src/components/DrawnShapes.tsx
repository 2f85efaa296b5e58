import { Path, Text } from 'react-native-svg';
import { TEXT_FONT, type Drawn, type DrawnPath, type DrawnText } from '@/domain/board/drawing';

function path({ d, color, opacity, strokeWidth }: DrawnPath, key: number) {
  // Plain `opacity` would cost a phone a second bitmap.
  if (strokeWidth === 0) return <Path key={key} d={d} fill={color} fillOpacity={opacity} />;
  return (
    <Path
      key={key}
      d={d}
      fill="none"
      stroke={color}
      strokeOpacity={opacity}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** SVG closes up ordinary spaces, which would undo a student's columns. */
const NO_BREAK_SPACE = '\u00a0';

function line({ x, y, text, size, color }: DrawnText, key: number) {
  return (
    <Text key={key} x={x} y={y} fill={color} fontSize={size} fontFamily={TEXT_FONT}>
      {text.replaceAll(' ', NO_BREAK_SPACE)}
    </Text>
  );
}

/** The paths and text of a drawing, for inside an `Svg`. Pictures are left to the caller. */
export function DrawnShapes({ shapes }: { shapes: readonly Drawn[] }) {
  return shapes.map((shape, index) => {
    if (shape.type === 'path') return path(shape, index);
    return shape.type === 'text' ? line(shape, index) : null;
  });
}
