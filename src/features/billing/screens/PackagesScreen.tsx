import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, HeaderButton, Loaded, Screen } from '@/components';
import { ListCard, Section, Text } from '@/design-system';
import type { RatePackage } from '@/domain/billing/ratePackage';
import { isAdmin } from '@/domain/organisation/staff';
import { useStaff } from '@/state/session';
import { PackageDialog } from '../components/PackageDialog';
import { PackageRow } from '../components/PackageRow';
import { usePackages } from '../hooks/usePackages';

function PackageLists({ packages }: { packages: RatePackage[] }) {
  const { t } = useTranslation('billing');
  const rows = (active: boolean) =>
    packages
      .filter((ratePackage) => ratePackage.active === active)
      .map((ratePackage) => <PackageRow key={ratePackage.id} ratePackage={ratePackage} />);
  const [offered, deactivated] = [rows(true), rows(false)];
  return (
    <>
      <Text color="muted">{t('packages.intro')}</Text>
      {offered.length > 0 && <ListCard>{offered}</ListCard>}
      {deactivated.length > 0 && (
        <Section title={t('packages.inactive')}>
          <ListCard>{deactivated}</ListCard>
        </Section>
      )}
    </>
  );
}

export default function PackagesScreen() {
  const { t } = useTranslation('billing');
  const mayAdd = isAdmin(useStaff());
  const query = usePackages();
  const [adding, setAdding] = useState(false);
  const add = { icon: Plus, label: t('packages.add'), onPress: () => setAdding(true) };

  return (
    <Screen
      title={t('packages.title')}
      width="wideColumn"
      actions={mayAdd && Boolean(query.data?.length) && <HeaderButton {...add} />}
    >
      <Loaded query={query}>
        {(packages) =>
          packages.length > 0 ? (
            <PackageLists packages={packages} />
          ) : (
            <EmptyState
              icon={Tags}
              title={t('packages.empty.title')}
              message={t(mayAdd ? 'packages.empty.message' : 'packages.empty.teacher')}
              action={mayAdd ? add : undefined}
            />
          )
        }
      </Loaded>
      {adding && <PackageDialog onClose={() => setAdding(false)} />}
    </Screen>
  );
}
