import Settings2 from 'lucide-react-native/icons/settings-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Dialog, Select } from '@/components';
import { Field, IconButton, SwitchRow } from '@/design-system';
import type { DeviceKind } from '@/services/call/transport';
import type { SessionProps } from './callProps';
import { MicrophoneLevel } from './MicrophoneLevel';

function DeviceSelect({ session, kind }: SessionProps & { kind: DeviceKind }) {
  const { t } = useTranslation('call');
  const { status, choices, chosen } = useStore(session.devices, (devices) => devices[kind]);
  return (
    <Select
      label={t(`${kind}.name`)}
      placeholder={t(`devices.status.${status}`)}
      choices={choices}
      disabled={choices.length === 0}
      value={chosen}
      onChange={(deviceId) => session.choose(kind, deviceId)}
    />
  );
}

/** Opens the choice of camera, microphone and, on a phone, where the sound comes out. */
export function DevicesButton({ session }: SessionProps) {
  const { t } = useTranslation('call');
  const [open, setOpen] = useState(false);
  const loudspeaker = useStore(session.devices, (devices) => devices.loudspeaker);
  return (
    <>
      <IconButton icon={Settings2} label={t('devices.title')} onPress={() => setOpen(true)} />
      {open && (
        <Dialog title={t('devices.title')} onClose={() => setOpen(false)}>
          <DeviceSelect session={session} kind="camera" />
          <DeviceSelect session={session} kind="microphone" />
          <Field label={t('preview.level')}>
            <MicrophoneLevel session={session} />
          </Field>
          {loudspeaker !== null && (
            <SwitchRow
              label={t('devices.loudspeaker')}
              value={loudspeaker}
              onChange={session.setLoudspeaker}
            />
          )}
        </Dialog>
      )}
    </>
  );
}
