import { StyleSheet } from 'react-native';
import { Card, Row, space, Text, useScaledWidth, type ColorName } from '@/design-system';

const CHARACTER_WIDTH = 14;
const USUAL_LENGTH = 8;

/** Cards are equally wide, unless a long amount needs more. */
function roomFor(values: string[], characterWidth: number) {
  const characters = Math.max(USUAL_LENGTH, ...values.map(({ length }) => length));
  return { flexBasis: characters * characterWidth + space.xxl };
}

export interface Figure {
  label: string;
  /** One for each currency. */
  values: string[];
  color?: ColorName;
}

/** Headline numbers, side by side as far as they fit. */
export function Figures({ figures }: { figures: readonly Figure[] }) {
  const characterWidth = useScaledWidth(CHARACTER_WIDTH);
  return (
    <Row wrap gap="md" align="stretch">
      {figures.map(({ label, values, color }) => (
        <Card
          key={label}
          gap="none"
          role="group"
          aria-label={label}
          style={[styles.figure, roomFor(values, characterWidth)]}
        >
          <Text variant="label" color="muted">
            {label}
          </Text>
          {values.map((value) => (
            <Text key={value} variant="title" color={color}>
              {value}
            </Text>
          ))}
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, maxWidth: '100%', padding: space.lg },
});
