import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ProgressBar } from '@/design-system';
import type { SessionProps } from './callProps';

export function MicrophoneLevel({ session }: SessionProps) {
  const { t } = useTranslation('call');
  const level = useStore(session.devices, (devices) => devices.level);
  // Loudness is heard on a curve; drawn straight, ordinary speech would hardly show.
  return <ProgressBar label={t('preview.level')} fraction={Math.sqrt(level)} />;
}
