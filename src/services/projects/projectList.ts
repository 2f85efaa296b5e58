import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppError } from '@/domain/errors';
import { projectSchema, type Project } from '@/domain/library/project';
import { inTurn } from '../inTurn';

// Each project has a key of its own, so that two tabs never overwrite each other's lists.
const PREFIX = 'project:';

const listeners = new Set<() => void>();
const oneAtATime = inTurn();

/** A change reads the project before it writes it, so none may overlap. */
const announced = (change: () => Promise<void>) =>
  oneAtATime(change).then(() => listeners.forEach((listener) => listener()));

function parse(stored: string | null): Project | null {
  try {
    return projectSchema.parse(JSON.parse(stored ?? ''));
  } catch {
    return null;
  }
}

const write = (project: Project) =>
  AsyncStorage.setItem(PREFIX + project.id, JSON.stringify(project)).catch((cause: unknown) => {
    throw new AppError('projectNotSaved', {}, { cause });
  });

export const findProject = async (id: string) => parse(await AsyncStorage.getItem(PREFIX + id));

export async function requireProject(id: string): Promise<Project> {
  const project = await findProject(id);
  if (!project) throw new AppError('notFound');
  return project;
}

/** The most recently edited first. */
export async function listProjects(): Promise<Project[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  const entries = await AsyncStorage.multiGet(keys);
  return entries
    .flatMap(([, stored]) => parse(stored) ?? [])
    .sort((one, other) => other.editedAt.getTime() - one.editedAt.getTime());
}

export const addProject = (id: string, name: string) =>
  announced(() => write({ id, name, editedAt: new Date(), thumbnailId: null, uploads: {} }));

export const updateProject = (id: string, change: (project: Project) => Partial<Project>) =>
  announced(async () => {
    const project = await requireProject(id);
    await write({ ...project, ...change(project) });
  });

export const removeProject = (id: string) => announced(() => AsyncStorage.removeItem(PREFIX + id));

export function onProjectsChanged(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
