import { StyleSheet } from 'react-native';
import {
  Avatar,
  Button,
  Heading,
  space,
  Stack,
  Text,
  type ButtonProps,
  type Glyph,
  type Tone,
} from '@/design-system';

interface EmptyStateProps {
  icon: Glyph;
  tone?: Tone;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps) {
  return (
    <Stack gap="lg" align="center" style={styles.frame}>
      <Avatar icon={icon} tone={tone} size={72} />
      <Stack gap="xs" style={styles.words}>
        <Heading align="center">{title}</Heading>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  words: { maxWidth: '100%' },
  frame: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    padding: space.lg,
    paddingVertical: space.xxl,
  },
});
