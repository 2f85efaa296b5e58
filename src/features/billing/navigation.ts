import Tags from 'lucide-react-native/icons/tags';
import Wallet from 'lucide-react-native/icons/wallet';
import type { FeatureRoutes } from '@/navigation';

export const billingRoutes: FeatureRoutes = [
  { name: 'Balances', path: 'balances', viewers: ['teacher', 'parent'], tabIcon: Wallet },
  { name: 'Packages', path: 'packages', viewers: ['teacher'], tabIcon: Tags },
  {
    name: 'Balance',
    path: 'balance/:accountId',
    under: 'Balances',
    viewers: ['teacher', 'parent'],
  },
  {
    name: 'Statement',
    path: 'statement/:accountId',
    under: 'Balances',
    viewers: ['teacher', 'parent'],
  },
];
