import BalanceScreen from '@/features/billing/screens/BalanceScreen';
import BalancesScreen from '@/features/billing/screens/BalancesScreen';
import PackagesScreen from '@/features/billing/screens/PackagesScreen';
import StatementScreen from '@/features/billing/screens/StatementScreen';
import BoardsScreen from '@/features/boards/screens/BoardsScreen';
import CalendarScreen from '@/features/calendar/screens/CalendarScreen';
import ClassroomScreen from '@/features/classroom/screens/ClassroomScreen';
import ChildScreen from '@/features/family/screens/ChildScreen';
import FamilyScreen from '@/features/family/screens/FamilyScreen';
import HomeScreen from '@/features/home/screens/HomeScreen';
import ImportScreen from '@/features/importing/screens/ImportScreen';
import EditLessonScreen from '@/features/lessons/screens/EditLessonScreen';
import LessonScreen from '@/features/lessons/screens/LessonScreen';
import ScheduleLessonScreen from '@/features/lessons/screens/ScheduleLessonScreen';
import AdminScreen from '@/features/organisation/screens/AdminScreen';
import PlanScreen from '@/features/organisation/screens/PlanScreen';
import TeamScreen from '@/features/organisation/screens/TeamScreen';
import ContactScreen from '@/features/people/screens/ContactScreen';
import PeopleScreen from '@/features/people/screens/PeopleScreen';
import LocalProjectsScreen from '@/features/projects/screens/LocalProjectsScreen';
import HistoryScreen from '@/features/reports/screens/HistoryScreen';
import RecordScreen from '@/features/reports/screens/RecordScreen';
import ReportsScreen from '@/features/reports/screens/ReportsScreen';
import TransactionsScreen from '@/features/reports/screens/TransactionsScreen';
import SettingsScreen from '@/features/settings/screens/SettingsScreen';
import TemplatesScreen from '@/features/templates/screens/TemplatesScreen';
import type { InnerScreens } from '@/navigation';

/** One download for all, since whatever two downloads have in common is added to the first. */
export const INNER_SCREENS: InnerScreens = {
  Admin: AdminScreen,
  Balance: BalanceScreen,
  Balances: BalancesScreen,
  Board: ClassroomScreen,
  Boards: BoardsScreen,
  Calendar: CalendarScreen,
  Child: ChildScreen,
  Contact: ContactScreen,
  EditLesson: EditLessonScreen,
  Family: FamilyScreen,
  History: HistoryScreen,
  Home: HomeScreen,
  ImportStudents: ImportScreen,
  Lesson: LessonScreen,
  LocalProjects: LocalProjectsScreen,
  Packages: PackagesScreen,
  People: PeopleScreen,
  Plan: PlanScreen,
  Project: ClassroomScreen,
  Record: RecordScreen,
  Reports: ReportsScreen,
  ScheduleLesson: ScheduleLessonScreen,
  Settings: SettingsScreen,
  Statement: StatementScreen,
  StudentReports: ReportsScreen,
  Team: TeamScreen,
  Templates: TemplatesScreen,
  Transactions: TransactionsScreen,
};
