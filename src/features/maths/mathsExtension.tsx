import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Radical from 'lucide-react-native/icons/radical';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { lazyPanel } from '@/components/overlays/lazyPanel';
import type { BoardElement, ElementOf } from '@/domain/board';
import { figureData } from '@/domain/maths/figure';
import { readSource, type MathsSource } from '@/domain/maths/source';
import type { BoardExtension, BoardParts, ExtensionProps } from '@/features/editor';
import { drawMaths } from '@/services/maths';

const MathsDialog = lazyPanel(async () => (await import('./components/MathsDialog')).MathsDialog);

const NEW_EQUATION: MathsSource = { type: 'equation', latex: '' };
const NEW_GRAPH: MathsSource = {
  type: 'graph',
  formulas: '',
  xFrom: '-5',
  xTo: '5',
  yFrom: '-5',
  yTo: '5',
};

interface Editing {
  source: MathsSource;
  /** Left out for a new figure. */
  element?: ElementOf<'figure'>;
}

function useParts({ board, editor }: ExtensionProps): BoardParts {
  const { t } = useTranslation(['maths', 'common']);
  const [editing, setEditing] = useState<Editing | null>(null);
  const color = editing?.element?.color ?? editor.inkColor();

  function editable(element: BoardElement | undefined): Editing | null {
    if (element?.kind !== 'figure' || element.locked || !board.mayChange(element)) return null;
    const source = readSource(element.data.source);
    return source && { source, element };
  }

  async function save(source: MathsSource) {
    const figure = await drawMaths(source);
    // Someone may have moved it while the dialog was open.
    const element = editing?.element && board.scene.get(editing.element.id);
    if (element?.kind === 'figure') {
      editor.commit([{ ...element, data: figureData(source, figure, element.data) }]);
    } else {
      editor.place([{ kind: 'figure', data: figureData(source, figure), color, width: 0 }]);
    }
    setEditing(null);
  }

  return {
    insert: [
      {
        label: t('equation.title'),
        description: t('equation.description'),
        icon: Radical,
        onPress: () => setEditing({ source: NEW_EQUATION }),
      },
      {
        label: t('graph.title'),
        description: t('graph.description'),
        icon: ChartSpline,
        onPress: () => setEditing({ source: NEW_GRAPH }),
      },
    ],
    selectionActions(selection) {
      const found = selection.length === 1 ? editable(selection[0]) : null;
      return [
        found && {
          label: t(`${found.source.type}.edit`),
          icon: SquarePen,
          onPress: () => setEditing(found),
        },
      ];
    },
    onOpenElement: (element) => setEditing(editable(element)),
    overlay: editing && (
      <MathsDialog
        initial={editing.source}
        color={color}
        submitLabel={editing.element ? t('common:save') : t('insert')}
        onSave={save}
        onClose={() => setEditing(null)}
      />
    ),
  };
}

export const mathsExtension: BoardExtension = { useParts };
