import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '@/components';
import { Avatar, Badge, ListRow } from '@/design-system';
import { savePackage, setDefaultPackage } from '@/domain/billing/contracts';
import { rateOf, type RatePackage } from '@/domain/billing/ratePackage';
import { isAdmin } from '@/domain/organisation/staff';
import { useServices } from '@/services/context';
import { describeRate } from '@/services/i18n/money';
import { confirm } from '@/state/confirm';
import { useStaff } from '@/state/session';
import { showError } from '@/state/toast';
import { PackageDialog } from './PackageDialog';

export function PackageRow({ ratePackage }: { ratePackage: RatePackage }) {
  const { id, name, active, basis, practiceId } = ratePackage;
  const { t } = useTranslation('billing');
  const staff = useStaff();
  const [editing, setEditing] = useState(false);
  const { server } = useServices();
  const isDefault = staff.member.defaultPackageId === id;

  const setActive = (value: boolean) =>
    server.call(savePackage, { ...ratePackage, active: value }).catch(showError);
  const setDefault = (packageId: string | null) =>
    server
      .call(setDefaultPackage, { practiceId, teacherId: staff.member.id, packageId })
      .catch(showError);

  async function deactivate() {
    const agreed = await confirm({
      title: t('packages.deactivateTitle', { name }),
      message: t('packages.deactivateMessage'),
      confirmLabel: t('packages.deactivate'),
    });
    if (agreed) await setActive(false);
  }

  const edit = { label: t('packages.edit'), icon: Pencil, onPress: () => setEditing(true) };
  const whileActive = isDefault
    ? [{ label: t('packages.clearDefault'), icon: StarOff, onPress: () => setDefault(null) }]
    : [
        { label: t('packages.makeDefault'), icon: Star, onPress: () => setDefault(id) },
        { label: t('packages.deactivate'), icon: Archive, onPress: deactivate },
      ];
  const whileInactive = [
    { label: t('packages.reactivate'), icon: ArchiveRestore, onPress: () => setActive(true) },
  ];

  return (
    <>
      <ListRow
        title={name}
        subtitle={describeRate(rateOf(ratePackage))}
        leading={
          <Avatar icon={basis === 'hourly' ? Clock : Tag} tone={active ? 'positive' : 'neutral'} />
        }
        trailing={isDefault && <Badge tone="positive" label={t('packages.default')} />}
        {...(isAdmin(staff) && {
          onPress: edit.onPress,
          action: (
            <MenuButton title={name} items={[edit, ...(active ? whileActive : whileInactive)]} />
          ),
        })}
      />
      {editing && <PackageDialog editing={ratePackage} onClose={() => setEditing(false)} />}
    </>
  );
}
