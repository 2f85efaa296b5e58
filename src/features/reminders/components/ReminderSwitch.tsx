import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Banner, Button, Stack, SwitchRow } from '@/design-system';
import { REMINDER_MINUTES } from '@/domain/lessons/reminders';
import { openSettings } from '@/services/device/openSettings';
import { notifier } from '@/services/reminders/notifier';
import { useNotificationsAllowed } from '../hooks/useNotificationsAllowed';

interface ReminderSwitchProps {
  value: boolean;
  onChange: (on: boolean) => void;
}

/** The only place that asks for permission to notify. It reads as on only where that was given. */
export function ReminderSwitch({ value, onChange }: ReminderSwitchProps) {
  const { t } = useTranslation('lessons', { keyPrefix: 'reminders' });
  const { allowed, recheck } = useNotificationsAllowed();
  const [refused, setRefused] = useState(false);
  const place = Platform.OS === 'web' ? 'browser' : 'phone';

  async function turnOn() {
    const granted = await notifier.askPermission();
    await recheck();
    setRefused(!granted);
    if (granted) onChange(true);
  }

  return (
    <Stack gap="none">
      <SwitchRow
        label={t('label')}
        hint={t(`hint.${place}`, { minutes: REMINDER_MINUTES })}
        value={value && allowed === true}
        onChange={(on) => (on ? turnOn() : onChange(false))}
      />
      {refused && !allowed && (
        <Banner message={t(`refused.${place}`)}>
          {openSettings && (
            <Button variant="plain" label={t('openSettings')} onPress={openSettings} />
          )}
        </Banner>
      )}
    </Stack>
  );
}
