import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import {
  ButtonGroup,
  confirmDiscard,
  Dialog,
  ErrorBanner,
  LoadFailure,
  Loading,
  useDiscardGuard,
} from '@/components';
import { Banner, Button, Divider, Section, Stack } from '@/design-system';
import type { Quote } from '@/domain/billing/contracts';
import type { Lesson } from '@/domain/lessons/lesson';
import { WrapUpFields } from '@/features/wrapUp';
import { useEnding } from '../hooks/useEnding';
import { useFinish } from '../hooks/useFinish';
import { useQuote } from '../hooks/useQuote';
import { sumsOf } from '../wording';
import { BilledTime } from './BilledTime';
import { StudentCharges } from './StudentCharges';

interface EndLessonDialogProps {
  lesson: Lesson;
  onClose: () => void;
}

function EndForm(props: EndLessonDialogProps & { title: string; quote: Quote }) {
  const { lesson, quote, title, onClose } = props;
  const { t } = useTranslation('billing');
  const ending = useEnding(lesson, quote);
  const finish = useFinish(lesson, ending, onClose);
  const outcome = quote.startedAt ? 'ended' : 'logged';
  useDiscardGuard(finish.wrapUp.dirty && !finish.busy);

  const charged = ending.charges.flatMap(({ rate, amountMinor }) =>
    rate && amountMinor > 0 ? { ...rate, amountMinor } : [],
  );
  const amount = sumsOf(charged).join(' + ');
  const label = t(amount ? `end.submit.${outcome}` : `end.submitFree.${outcome}`, { amount });

  const footer = (
    <Stack gap="xs">
      <ErrorBanner error={finish.error} />
      <ButtonGroup>
        <Button
          label={finish.recorded ? t('end.saveWrapUp') : label}
          disabled={ending.fault !== null}
          busy={finish.busy}
          onPress={() => finish.as(outcome)}
        />
        {outcome === 'ended' && !finish.recorded && (
          <Button
            variant="quiet"
            label={t('end.mistake')}
            disabled={finish.busy}
            onPress={finish.asMistake}
          />
        )}
      </ButtonGroup>
    </Stack>
  );

  async function close() {
    if (!finish.wrapUp.dirty || (await confirmDiscard())) onClose();
  }

  return (
    <Dialog title={title} footer={footer} onClose={close}>
      {finish.recorded ? (
        <Banner tone="positive" icon={CircleCheck} message={t('end.recorded')} />
      ) : (
        <>
          <BilledTime ending={ending} plannedMinutes={lesson.plannedMinutes} />
          <StudentCharges ending={ending} priced={lesson.kind === 'lesson'} />
          <Divider />
        </>
      )}
      <Section title={t('end.wrapUp')}>
        <WrapUpFields wrapUp={finish.wrapUp} />
      </Section>
    </Dialog>
  );
}

/** Shows what would be recorded, then ends a live lesson or logs one that was never started. */
export function EndLessonDialog(props: EndLessonDialogProps) {
  const { lesson, onClose } = props;
  const { t } = useTranslation('billing');
  const { data: quote, error, refetch } = useQuote(lesson.id);
  const title = t((quote ?? lesson).startedAt ? `end.${lesson.kind}` : 'end.log');
  if (quote) return <EndForm {...props} title={title} quote={quote} />;
  return (
    <Dialog title={title} onClose={onClose}>
      {error ? <LoadFailure error={error} onRetry={refetch} /> : <Loading />}
    </Dialog>
  );
}
