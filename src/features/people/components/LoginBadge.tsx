import { useTranslation } from 'react-i18next';
import { Badge } from '@/design-system';
import type { Contact } from '@/domain/people/contact';
import { loginStateOf } from '@/domain/people/directory';

const TONES = { none: 'neutral', invited: 'attention', linked: 'positive' } as const;

export function LoginBadge({ contact }: { contact: Contact }) {
  const { t } = useTranslation('people');
  const state = loginStateOf(contact);
  return <Badge tone={TONES[state]} label={t(`login.badges.${state}`)} />;
}
