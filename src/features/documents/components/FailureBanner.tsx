import { useTranslation } from 'react-i18next';
import { Banner, Button } from '@/design-system';
import { hasCode } from '@/domain/errors';
import { openSettings } from '@/services/device/openSettings';
import { describeError } from '@/services/i18n';
import type { ImportFailure } from '../importer';

/** The same file would fail in the same way again. */
const FAULTS_OF_THE_FILE = [
  'notPdfOrImage',
  'pdfDamaged',
  'pdfTooLarge',
  'pdfTooLong',
  'imageDamaged',
  'imageTooLarge',
] as const;

export function FailureBanner({ name, error, retry, dismiss }: Omit<ImportFailure, 'id'>) {
  const { t } = useTranslation(['documents', 'common']);
  const reason = describeError(error);
  const wasRefused = hasCode(error, 'cameraRefused', 'photosRefused', 'fileAccessDenied');
  return (
    <Banner tone="danger" message={name ? t('notInserted', { name, reason }) : reason}>
      {wasRefused && openSettings && (
        <Button variant="quietDanger" label={t('openSettings')} onPress={openSettings} />
      )}
      {!hasCode(error, ...FAULTS_OF_THE_FILE) && (
        <Button variant="quietDanger" label={t('common:retry')} onPress={retry} />
      )}
      <Button variant="quietDanger" label={t('dismiss')} onPress={dismiss} />
    </Banner>
  );
}
