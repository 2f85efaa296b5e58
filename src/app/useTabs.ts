import { useTranslation } from 'react-i18next';
import { isAdmin, runsCentre } from '@/domain/organisation/staff';
import { useOpenTab, viewerOf } from '@/navigation';
import { useOptionalStaff, useSession } from '@/state/session';
import { tabRoutesFor } from './routeList';

/** The viewer's tabs, as the tab bar and the side rail draw them. */
export function useTabs(current: string | undefined) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const staff = useOptionalStaff();
  // For a teacher who runs no centre, that tab is where they found one or see the one they are in.
  const adminLabel = staff && runsCentre(staff) ? 'Admin' : 'Centre';
  const locked = staff && !isAdmin(staff) && 'Balances';
  const tabs = tabRoutesFor(viewerOf(useSession())).filter(({ name }) => name !== locked);
  return tabs.map(({ name, tabIcon }) => ({
    label: t(`tabs.${name === 'Admin' ? adminLabel : name}`),
    icon: tabIcon,
    selected: name === current,
    onPress: () => openTab(name),
  }));
}
