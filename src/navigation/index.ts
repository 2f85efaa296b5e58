export { browserSteps, DIALOG_CLOSED, DIALOG_OPENED, stepsOf } from './browserSteps';
export { linksFor } from './links';
export { TAB_NAMES, type RootParams, type TabParams } from './params';
export {
  ACCOUNTS,
  EVERYONE,
  viewerOf,
  type FeatureRoutes,
  type InnerScreens,
  type ScreenProps,
  type StackRoute,
  type TabRoute,
  type Viewer,
} from './routes';
export { useOpenTab } from './useOpenTab';
