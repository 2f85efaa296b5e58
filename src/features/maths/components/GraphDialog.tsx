import { useTranslation } from 'react-i18next';
import { FormDialog, FormText } from '@/components';
import { Row, Stack, useShortWindow, useSideways, useWideWindow } from '@/design-system';
import { graphSchema, type GraphSource } from '@/domain/maths/source';
import { AS_TYPED, useMathsForm, type MathsDialogProps } from '../hooks/useMathsForm';
import { FigurePreview } from './FigurePreview';
import { Halves } from './Halves';

const PREVIEW_HEIGHT = { large: 380, small: 200 };
/** Except on an upright phone, fields under the preview would be out of view. */
const NARROWEST_HALF = 168;
const AXES = [
  ['xFrom', 'xTo'],
  ['yFrom', 'yTo'],
] as const;

export function GraphDialog({ initial, color, onSave, ...dialog }: MathsDialogProps<GraphSource>) {
  const { t } = useTranslation('maths', { keyPrefix: 'graph' });
  const wide = useWideWindow();
  const short = useShortWindow();
  const sideways = useSideways();
  const { form, preview } = useMathsForm(graphSchema, initial, onSave);
  return (
    <FormDialog title={t('title')} width="column" form={form} {...dialog}>
      <Halves reversed least={wide || sideways ? NARROWEST_HALF : undefined}>
        <FigurePreview
          preview={preview}
          quiet={Boolean(form.failure)}
          color={color}
          height={PREVIEW_HEIGHT[wide && !short ? 'large' : 'small']}
        />
        <Stack>
          <FormText
            form={form}
            name="formulas"
            label={t('label')}
            placeholder={t('example')}
            hint={t('hint')}
            autoFocus
            {...AS_TYPED}
          />
          {AXES.map((ends) => (
            <Row key={ends[0]} gap="md" align="flex-start">
              {ends.map((name) => (
                <Stack key={name} grow>
                  <FormText
                    form={form}
                    name={name}
                    label={t(name)}
                    keyboardType="numbers-and-punctuation"
                    {...AS_TYPED}
                  />
                </Stack>
              ))}
            </Row>
          ))}
        </Stack>
      </Halves>
    </FormDialog>
  );
}
