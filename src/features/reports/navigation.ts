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
    viewers: ['teacher', 'parent'],
    load: () => import('./screens/ReportsScreen'),
  },
  {
    name: 'Record',
    path: 'record/:recordId',
    viewers: ['teacher', 'parent'],
    load: () => import('./screens/RecordScreen'),
  },
  {
    name: 'History',
    path: 'admin/history',
    viewers: ['teacher'],
    load: () => import('./screens/HistoryScreen'),
  },
  {
    name: 'Transactions',
    path: 'admin/transactions',
    viewers: ['teacher'],
    load: () => import('./screens/TransactionsScreen'),
  },
];
