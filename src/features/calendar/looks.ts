import type { ColorName } from '@/design-system';
import { standingOf, type Lesson, type Standing } from '@/domain/lessons/lesson';

type Look = Record<'fill' | 'edge' | 'ink', ColorName>;

const LOOKS: Record<Standing | 'meeting', Look> = {
  scheduled: { fill: 'primaryTint', edge: 'primary', ink: 'text' },
  meeting: { fill: 'sunken', edge: 'text', ink: 'text' },
  live: { fill: 'accent', edge: 'accent', ink: 'onAccent' },
  missed: { fill: 'accentTint', edge: 'accent', ink: 'text' },
  completed: { fill: 'sunken', edge: 'outline', ink: 'muted' },
  cancelled: { fill: 'dangerTint', edge: 'danger', ink: 'danger' },
};

export function lookOf(lesson: Lesson, now: Date): Look {
  const standing = standingOf(lesson, now);
  return LOOKS[standing === 'scheduled' && lesson.kind === 'meeting' ? 'meeting' : standing];
}
