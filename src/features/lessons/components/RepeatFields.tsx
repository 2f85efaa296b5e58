import TreePalm from 'lucide-react-native/icons/tree-palm';
import X from 'lucide-react-native/icons/x';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateTime } from '@/components';
import { Button, Field, IconButton, Row, Segmented, Stack, useCell } from '@/design-system';
import { lessonDate, MOST_HOLIDAYS, type Repeat } from '@/domain/lessons/series';
import { shiftDate } from '@/domain/time';
import { useDateFormats } from '@/state/session';
import { draftStarts, type BookingForm } from '../bookingForm';

const FREQUENCIES = ['once', 'week', 'fortnight'] as const;
/** Twelve weekly lessons. */
const TERM_DAYS = 11 * 7;

function TermFields({ form }: { form: BookingForm }) {
  const { t } = useTranslation('lessons', { keyPrefix: 'form' });
  const day = useCell(150);
  const formats = useDateFormats();
  const holidays = useFieldArray({ control: form.control, name: 'repeat.holidays' });
  const starts = draftStarts(form.watch());
  const last = starts.at(-1);
  const summary = last && t('series', { count: starts.length, last: formats.day(last) });

  return (
    <>
      <FormDateTime form={form} name="repeat.until" mode="date" label={t('until')} hint={summary} />
      {holidays.fields.map(({ id }, index) => (
        <Row key={id} gap="xs" align="flex-end">
          <Row wrap grow gap="md" align="flex-start">
            {(['from', 'to'] as const).map((end) => (
              <Stack key={end} style={day}>
                <FormDateTime
                  form={form}
                  name={`repeat.holidays.${index}.${end}`}
                  mode="date"
                  label={t(`holiday.${end}`)}
                />
              </Stack>
            ))}
          </Row>
          <IconButton icon={X} label={t('holiday.remove')} onPress={() => holidays.remove(index)} />
        </Row>
      ))}
      {holidays.fields.length < MOST_HOLIDAYS && (
        <Row>
          <Button
            variant="quiet"
            icon={TreePalm}
            label={t('holiday.add')}
            onPress={() => holidays.append({ from: '', to: '' })}
          />
        </Row>
      )}
    </>
  );
}

/** `lastTerm` lends its end and its holidays, so that they are entered once for every student. */
export function RepeatFields({ form, lastTerm }: { form: BookingForm; lastTerm: Repeat | null }) {
  const { t } = useTranslation('lessons', { keyPrefix: 'form' });
  const [date, repeat] = form.watch(['date', 'repeat']);

  function suggestedTerm() {
    if (lastTerm && lastTerm.until > date) return lastTerm;
    const until = lessonDate.safeParse(date).success ? shiftDate(date, TERM_DAYS) : '';
    return { until, holidays: [] };
  }

  function choose(every: (typeof FREQUENCIES)[number]) {
    const chosen = every === 'once' ? null : { ...(repeat ?? suggestedTerm()), every };
    form.setValue('repeat', chosen, { shouldDirty: true });
  }

  return (
    <>
      <Field label={t('repeat')}>
        <Segmented
          label={t('repeat')}
          choices={FREQUENCIES.map((value) => ({ value, label: t(`every.${value}`) }))}
          value={repeat?.every ?? 'once'}
          onChange={choose}
        />
      </Field>
      {repeat && <TermFields form={form} />}
    </>
  );
}
