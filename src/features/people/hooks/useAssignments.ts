import { useTranslation } from 'react-i18next';
import { isAdmin, seesTeam } from '@/domain/organisation/staff';
import type { Contact } from '@/domain/people/contact';
import { usePackages } from '@/features/billing';
import { useTeacherChoices } from '@/features/lessons';
import { useStaff } from '@/state/session';
import { withoutPackage } from '../wording';

export interface Assignment {
  packageName?: string;
  teacherNames?: string;
}

/** Names a student's package for an admin, and their teachers for one who has a team. */
export function useAssignments(): (contact: Contact) => Assignment {
  const { t } = useTranslation('people', { keyPrefix: 'fields' });
  const staff = useStaff();
  const { data: packages = [] } = usePackages();
  const teachers = useTeacherChoices();
  return ({ kind, packageId, teacherIds }) => {
    if (kind !== 'student' || !isAdmin(staff)) return {};
    const names = teachers
      .filter(({ value }) => teacherIds.includes(value))
      .map(({ label }) => label);
    return {
      packageName: packageId
        ? packages.find(({ id }) => id === packageId)?.name
        : t(withoutPackage(staff)),
      teacherNames: seesTeam(staff) ? names.join(', ') || t('noTeacher') : undefined,
    };
  };
}
