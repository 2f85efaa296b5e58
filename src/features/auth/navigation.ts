import { LINK_PATH } from '@/domain/accounts/links';
import { EVERYONE, type FeatureRoutes } from '@/navigation';

export const authRoutes: FeatureRoutes = [
  {
    name: 'Welcome',
    path: 'welcome',
    viewers: ['visitor'],
    firstFor: ['visitor'],
    load: () => import('./screens/WelcomeScreen'),
  },
  {
    name: 'SignIn',
    path: 'sign-in',
    viewers: ['visitor', 'guest'],
    load: () => import('./screens/SignInScreen'),
  },
  {
    name: 'SignUp',
    path: 'sign-up',
    viewers: ['visitor', 'guest', 'newcomer'],
    firstFor: ['newcomer'],
    load: () => import('./screens/SignUpScreen'),
  },
  {
    name: 'EmailLink',
    path: `${LINK_PATH}/:code?`,
    viewers: EVERYONE,
    fullWindow: true,
    load: () => import('./screens/EmailLinkScreen'),
  },
];
