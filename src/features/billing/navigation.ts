import Tags from 'lucide-react-native/icons/tags';
import Wallet from 'lucide-react-native/icons/wallet';
import type { FeatureRoutes } from '@/navigation';

export const billingRoutes: FeatureRoutes = [
  {
    name: 'Balances',
    path: 'balances',
    viewers: ['teacher', 'parent'],
    tabIcon: Wallet,
    load: () => import('./screens/BalancesScreen'),
  },
  {
    name: 'Packages',
    path: 'packages',
    viewers: ['teacher'],
    tabIcon: Tags,
    load: () => import('./screens/PackagesScreen'),
  },
  {
    name: 'Balance',
    path: 'balance/:accountId',
    under: 'Balances',
    viewers: ['teacher', 'parent'],
    load: () => import('./screens/BalanceScreen'),
  },
  {
    name: 'Statement',
    path: 'statement/:accountId',
    under: 'Balances',
    viewers: ['teacher', 'parent'],
    load: () => import('./screens/StatementScreen'),
  },
];
