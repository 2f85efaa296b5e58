import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { FeatureRoutes } from '@/navigation';

export const reportsRoutes: FeatureRoutes = [
  {
    name: 'Reports',
    path: 'reports',
    viewers: ['teacher', 'parent'],
    tabIcon: ChartColumn,
    load: () => import('./screens/ReportsScreen'),
  },
  {
    name: 'StudentReports',
    path: 'reports/:studentId',
    under: 'Reports',
    viewers: ['teacher', 'parent'],
    load: () => import('./screens/ReportsScreen'),
  },
  {
    name: 'Record',
    path: 'record/:recordId',
    under: 'Reports',
    viewers: ['teacher', 'parent'],
    load: () => import('./screens/RecordScreen'),
  },
  {
    name: 'History',
    path: 'admin/history',
    under: 'Admin',
    viewers: ['teacher'],
    load: () => import('./screens/HistoryScreen'),
  },
  {
    name: 'Transactions',
    path: 'admin/transactions',
    under: 'Admin',
    viewers: ['teacher'],
    load: () => import('./screens/TransactionsScreen'),
  },
];
