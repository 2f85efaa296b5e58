import { useTranslation } from 'react-i18next';
import { Select } from '@/components';
import { setDefaultPackage } from '@/domain/billing/contracts';
import type { TeamMember } from '@/domain/organisation/practice';
import { isAdmin, mayChange } from '@/domain/organisation/staff';
import { useServerCall } from '@/services/api/hooks';
import { describeError } from '@/services/i18n';
import { useStaff } from '@/state/session';
import { showToast } from '@/state/toast';
import { usePackageChoices } from '../hooks/usePackages';

/** Assigns a teacher's default package, and saves as soon as one is picked. */
export function DefaultPackageSelect({ member }: { member: TeamMember }) {
  const { t } = useTranslation('billing');
  const staff = useStaff();
  const choices = usePackageChoices(member.defaultPackageId);
  const saving = useServerCall(setDefaultPackage);
  const packageId = saving.isPending ? saving.variables.packageId : member.defaultPackageId;

  const assign = (picked: string) =>
    saving.mutate(
      { practiceId: staff.practice.id, teacherId: member.id, packageId: picked || null },
      { onSuccess: () => showToast(t('packages.defaultSaved')) },
    );

  return (
    <Select
      label={t('packages.defaultLabel')}
      hint={t('packages.defaultHint')}
      error={saving.error ? describeError(saving.error) : undefined}
      choices={[{ value: '', label: t('packages.noDefault') }, ...choices]}
      value={packageId ?? ''}
      disabled={!isAdmin(staff) || !mayChange(staff, [member.id])}
      onChange={assign}
    />
  );
}
