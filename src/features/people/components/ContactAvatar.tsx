import { Avatar } from '@/design-system';
import type { Contact } from '@/domain/people/contact';

const TONES = { student: 'positive', parent: 'attention' } as const;

export function ContactAvatar({ contact: { name, kind, archived } }: { contact: Contact }) {
  return <Avatar name={name} tone={archived ? 'neutral' : TONES[kind]} />;
}
