import { useQuery } from '@tanstack/react-query';
import { quoteLesson } from '@/domain/billing/contracts';
import { useServices } from '@/services/context';

/** Asked for once each time End opens, so that the figures hold still while they are read. */
export function useQuote(lessonId: string) {
  const { server } = useServices();
  return useQuery({
    queryKey: ['quote', lessonId],
    queryFn: () => server.call(quoteLesson, { lessonId }),
    staleTime: Infinity,
    gcTime: 0,
  });
}
