import { useTranslation } from 'react-i18next';
import { Row, Section, Text } from '@/design-system';
import type { Lesson } from '@/domain/lessons/lesson';
import { childrenOf, type Contact } from '@/domain/people/contact';
import { BalanceSummary } from '@/features/billing';
import { ChildCard } from './ChildCard';

interface TutorSectionProps {
  /** The viewer's own contact with this tutor. */
  parent: Contact;
  contacts: Contact[];
  lessons: Lesson[];
}

export function TutorSection({ parent, contacts, lessons }: TutorSectionProps) {
  const { t } = useTranslation('people', { keyPrefix: 'family' });
  const children = childrenOf(parent, contacts);
  return (
    <Section title={t('with', { tutor: parent.practiceName })}>
      <BalanceSummary payer={parent} />
      {children.length === 0 && <Text color="muted">{t('noChildren')}</Text>}
      <Row wrap gap="md" align="stretch">
        {children.map((child) => (
          <ChildCard key={child.id} child={child} lessons={lessons} />
        ))}
      </Row>
    </Section>
  );
}
