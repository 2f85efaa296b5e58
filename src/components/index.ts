// All of this is in the first download. What only some screens need is imported by its own path.
export { ButtonGroup } from './ButtonGroup';
export { Columns } from './Columns';
export { EmptyState } from './EmptyState';
export { ErrorBanner } from './ErrorBanner';
export { ErrorBoundary } from './ErrorBoundary';
export { ChoiceDialog } from './forms/ChoiceDialog';
export { confirmDiscard, useDiscardGuard } from './forms/discardGuard';
export {
  FormDateTime,
  FormMultiSelect,
  FormSegmented,
  FormSelect,
  FormSwitch,
  FormText,
} from './forms/fields';
export { FormDialog } from './forms/FormDialog';
export { SEARCHABLE_FROM, SearchField } from './forms/SearchField';
export { Select } from './forms/Select';
export { useNewId } from './forms/useNewId';
export { useSchemaForm, type SchemaForm } from './forms/useSchemaForm';
export { HeaderButton } from './HeaderButton';
export { allOf, Loaded, LoadFailure, type Loadable } from './Loaded';
export { Loading } from './Loading';
export { Dialog } from './overlays/Dialog';
export { Menu, MenuButton, type MenuItem } from './overlays/Menu';
export { Notices } from './overlays/Notices';
export type { Anchor } from './overlays/useAnchoring';
export { LongList } from './paging/LongList';
export type { Growing } from './paging/page';
export { ShowMore } from './paging/ShowMore';
export { usePagedLists } from './paging/usePagedLists';
export { usePagedRows } from './paging/usePagedRows';
export { Screen } from './Screen';
export { useGoBack, useGoHome } from './useGoBack';
export { useLeaveGuard } from './useLeaveGuard';
