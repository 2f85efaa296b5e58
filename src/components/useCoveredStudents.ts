import { skipToken, useQuery } from '@tanstack/react-query';
import { MOST_NAMED, nameCoveredStudents } from '@/domain/lessons/contracts';
import { useServices } from '@/services/context';
import { useOptionalStaff } from '@/state/session';

/** A cover teacher may not read these students, so the server names them. */
export function useCoveredStudents(studentIds: string[]) {
  const { server } = useServices();
  const practiceId = useOptionalStaff()?.practice.id;
  return useQuery({
    queryKey: ['coveredStudents', practiceId, studentIds],
    queryFn:
      practiceId && studentIds.length > 0
        ? () =>
            server.call(nameCoveredStudents, {
              practiceId,
              studentIds: studentIds.slice(0, MOST_NAMED),
            })
        : skipToken,
    staleTime: Infinity,
  }).data;
}
