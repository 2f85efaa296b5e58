import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space, type Space } from '../tokens/metrics';

export interface StackProps extends ViewProps {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave, and shrinks before they do. */
  grow?: boolean;
}

export function Stack({ gap = 'md', align, justify, grow, style, ...rest }: StackProps) {
  const layout: ViewStyle = { gap: space[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, grow && { flex: 1, minWidth: 0 }, style]} {...rest} />;
}

export function Row({ wrap, style, ...rest }: StackProps & { wrap?: boolean }) {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Stack gap="sm" align="center" style={[layout, style]} {...rest} />;
}
