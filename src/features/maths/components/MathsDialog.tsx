import type { MathsSource } from '@/domain/maths/source';
import type { MathsDialogProps } from '../hooks/useMathsForm';
import { EquationDialog } from './EquationDialog';
import { GraphDialog } from './GraphDialog';

export function MathsDialog({ initial, ...dialog }: MathsDialogProps<MathsSource>) {
  return initial.type === 'graph' ? (
    <GraphDialog initial={initial} {...dialog} />
  ) : (
    <EquationDialog initial={initial} {...dialog} />
  );
}
