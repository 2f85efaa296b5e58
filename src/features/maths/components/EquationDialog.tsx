import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog, FormText } from '@/components';
import { Stack, useShortWindow } from '@/design-system';
import { nextSlot, withSnippet, type Caret } from '@/domain/maths/latex';
import { equationSchema, type EquationSource } from '@/domain/maths/source';
import { AS_TYPED, useMathsForm, type MathsDialogProps } from '../hooks/useMathsForm';
import { FigurePreview } from './FigurePreview';
import { Halves } from './Halves';
import { Palette } from './Palette';

const SHAPES = {
  tall: { width: 'formColumn', previewHeight: 112 },
  short: { width: 'column', previewHeight: 72 },
} as const;

export function EquationDialog({
  initial,
  color,
  onSave,
  ...dialog
}: MathsDialogProps<EquationSource>) {
  const { t } = useTranslation('maths', { keyPrefix: 'equation' });
  const { form, preview } = useMathsForm(equationSchema, initial, onSave);
  const { width, previewHeight } = SHAPES[useShortWindow() ? 'short' : 'tall'];
  const caret = useRef<Caret>({ start: initial.latex.length, end: initial.latex.length });
  // The field owns its caret, except just after a key of the palette has moved it.
  const [movedCaret, setMovedCaret] = useState<Caret>();

  function moveCaret(position: number) {
    form.setFocus('latex');
    caret.current = { start: position, end: position };
    setMovedCaret(caret.current);
  }

  function type(snippet: string) {
    const next = withSnippet(form.getValues('latex'), caret.current, snippet);
    form.setValue('latex', next.text, { shouldDirty: true, shouldValidate: true });
    moveCaret(next.caret);
  }

  return (
    <FormDialog title={t('title')} width={width} form={form} {...dialog}>
      <Halves>
        <Stack gap="lg">
          <FigurePreview
            preview={preview}
            quiet={Boolean(form.failure)}
            color={color}
            height={previewHeight}
          />
          <FormText
            form={form}
            name="latex"
            label={t('label')}
            placeholder={t('example')}
            autoFocus
            {...AS_TYPED}
            action={{
              icon: ArrowRightToLine,
              label: t('nextSlot'),
              onPress: () => moveCaret(nextSlot(form.getValues('latex'), caret.current)),
            }}
            selection={movedCaret}
            onSelectionChange={({ nativeEvent }) => {
              caret.current = nativeEvent.selection;
              setMovedCaret(undefined);
            }}
          />
        </Stack>
        <Palette onKey={type} />
      </Halves>
    </FormDialog>
  );
}
