import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { findProject, listProjects, onProjectsChanged } from '@/services/projects/projectList';

function useFromProjectList<Data>(queryKey: string[], queryFn: () => Promise<Data>) {
  // Another tab may have changed the list while this one was hidden.
  const query = useQuery({ queryKey, queryFn, refetchOnWindowFocus: true });
  const { refetch } = query;
  useEffect(() => onProjectsChanged(() => void refetch()), [refetch]);
  return query;
}

export const useProjects = () => useFromProjectList(['projects'], listProjects);

export const useProject = (id: string) =>
  useFromProjectList(['project', id], () => findProject(id));
