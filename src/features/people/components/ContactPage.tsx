import { Columns } from '@/components';
import { payerOf } from '@/domain/people/contact';
import type { DirectoryEntry } from '@/domain/people/directory';
import { BalanceSummary } from '@/features/billing';
import { StudentBoards } from '@/features/boards';
import { StudentLessons } from '@/features/lessons';
import { StudentNotebook } from '@/features/notebook';
import { Homework } from '@/features/wrapUp';
import type { ContactDraft } from '../hooks/useContactForm';
import { ArchiveControl } from './ArchiveControl';
import { Children } from './Children';
import { ContactDetails } from './ContactDetails';
import { LoginCard } from './LoginCard';

interface ContactPageProps extends DirectoryEntry {
  /** Left out for a viewer who may not change this contact. */
  onDraft?: (draft: ContactDraft) => void;
}

export function ContactPage({ contact, relatives, onDraft }: ContactPageProps) {
  const { id, practiceId, kind } = contact;
  const edit = onDraft && (() => onDraft(contact));
  const addChild = onDraft && (() => onDraft({ kind: 'student', parentId: id }));
  return (
    <Columns
      summary={
        <>
          <BalanceSummary payer={{ id: payerOf(contact), practiceId }} />
          <ContactDetails contact={contact} relatives={relatives} onEdit={edit} />
          <LoginCard contact={contact} onEdit={edit} />
          {edit && <ArchiveControl contact={contact} />}
        </>
      }
    >
      {kind === 'parent' ? (
        <Children students={relatives} onAdd={addChild} />
      ) : (
        <>
          <StudentLessons student={contact} />
          <Homework studentId={id} />
          <StudentNotebook student={contact} />
          <StudentBoards studentId={id} />
        </>
      )}
    </Columns>
  );
}
