import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStudents } from '@/components/useStudents';
import { Button, ListCard, Row, space, Stack, Text } from '@/design-system';
import type { WrapUp } from '@/domain/wrapUp/wrapUp';
import { dotted } from '@/services/i18n/dotted';
import { useAccount } from '@/state/session';
import { useHomeworkMarks } from '../hooks/useHomeworkMarks';
import { HomeworkStatus } from './HomeworkStatus';

interface HomeworkListProps {
  wrapUps: WrapUp[];
  /** On a lesson's own screen, which already shows the task and leads to the board. */
  inLesson?: boolean;
}

export function HomeworkList({ wrapUps, inLesson }: HomeworkListProps) {
  const { t } = useTranslation('wrapUp', { keyPrefix: 'homework' });
  const navigation = useNavigation();
  const { profile, staff } = useAccount();
  const students = useStudents(wrapUps.map(({ studentId }) => studentId));
  const { unsentFor, mark } = useHomeworkMarks();

  function titleOf({ studentId, lessonTitle }: WrapUp) {
    const named = inLesson || profile.role !== 'student';
    return dotted(named && students.get(studentId)?.name, !inLesson && lessonTitle);
  }

  return (
    <ListCard>
      {wrapUps.map((wrapUp) => {
        const { id, boardId } = wrapUp;
        const done = unsentFor(id)?.done ?? wrapUp.doneAt !== null;
        return (
          <Stack key={id} gap="sm" style={styles.item}>
            <Row wrap justify="space-between">
              <Text variant="strong" style={styles.title}>
                {titleOf(wrapUp)}
              </Text>
              <HomeworkStatus wrapUp={wrapUp} done={done} />
            </Row>
            {!inLesson && (
              <Text color={done ? 'muted' : 'text'} numberOfLines={staff ? 2 : undefined}>
                {wrapUp.homework}
              </Text>
            )}
            <Row wrap>
              {!inLesson && (
                <Button
                  variant="secondary"
                  label={t('openBoard')}
                  onPress={() => navigation.navigate('Board', { boardId })}
                />
              )}
              <Button
                variant={inLesson ? 'secondary' : 'quiet'}
                icon={done ? undefined : Check}
                label={t(done ? 'undo' : 'markDone')}
                onPress={() => mark(id, !done)}
              />
            </Row>
          </Stack>
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  item: { paddingVertical: space.lg, paddingHorizontal: space.xs },
  title: { flexShrink: 1 },
});
