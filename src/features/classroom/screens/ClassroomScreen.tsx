import { AppError } from '@/domain/errors';
import { useProject } from '@/features/projects';
import type { ScreenProps } from '@/navigation';
import { Classroom } from '../components/Classroom';
import { Doorway } from '../components/Doorway';
import { EXTENSIONS } from '../extensions';

function LocalProject({ id }: { id: string }) {
  const { data: project, error, refetch } = useProject(id);
  if (!project) {
    return (
      <Doorway error={project === null ? new AppError('notFound') : error} onRetry={refetch} />
    );
  }
  return <Classroom place={{ kind: 'project', id }} title={project.name} extensions={EXTENSIONS} />;
}

export default function ClassroomScreen({ route }: ScreenProps<'Board'> | ScreenProps<'Project'>) {
  if (route.name === 'Project') return <LocalProject id={route.params.projectId} />;
  const { boardId: id, lessonId } = route.params;
  return <Classroom place={{ kind: 'board', id }} lessonId={lessonId} extensions={EXTENSIONS} />;
}
