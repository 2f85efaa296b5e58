import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components';
import { Avatar, Button, Row, Stack, Text } from '@/design-system';

const STEPS = ['open', 'allow', 'return'] as const;

/** A page cannot open the browser's settings, so this shows the way there. */
export function SettingsLink({ onReturn }: { onReturn: () => void }) {
  const { t } = useTranslation('call');
  const [open, setOpen] = useState(false);

  function tryAgain() {
    setOpen(false);
    onReturn();
  }

  return (
    <>
      <Button variant="quiet" label={t('settings.open')} onPress={() => setOpen(true)} />
      {open && (
        <Dialog
          title={t('settings.title')}
          onClose={() => setOpen(false)}
          footer={<Button label={t('faults.tryAgain')} onPress={tryAgain} />}
        >
          {STEPS.map((step, index) => (
            <Row key={step} gap="md">
              <Avatar name={String(index + 1)} size={32} />
              <Stack grow>
                <Text>{t(`settings.steps.${step}`)}</Text>
              </Stack>
            </Row>
          ))}
        </Dialog>
      )}
    </>
  );
}
