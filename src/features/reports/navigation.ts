import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { FeatureRoutes } from '@/navigation';

export const reportsRoutes: FeatureRoutes = [
  { name: 'Reports', path: 'reports', viewers: ['teacher', 'parent'], tabIcon: ChartColumn },
  {
    name: 'StudentReports',
    path: 'reports/:studentId',
    under: 'Reports',
    viewers: ['teacher', 'parent'],
  },
  { name: 'Record', path: 'record/:recordId', under: 'Reports', viewers: ['teacher', 'parent'] },
  { name: 'History', path: 'admin/history', under: 'Admin', viewers: ['teacher'] },
  { name: 'Transactions', path: 'admin/transactions', under: 'Admin', viewers: ['teacher'] },
];
