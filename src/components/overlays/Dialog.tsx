import { useClosedByBack } from '@/state/openDialogs';
import { Notices } from './Notices';
import { Sheet, type SheetProps } from './Sheet';

/** Open for as long as it is mounted. To open one from another, render it inside the first. */
export function Dialog(props: SheetProps) {
  useClosedByBack(props.onClose);
  return <Sheet {...props} above={<Notices overDialog />} />;
}
