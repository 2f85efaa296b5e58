import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Importer } from '../importer';
import { FailureBanner } from './FailureBanner';
import { TransferBanner } from './TransferBanner';

/** More would cover the board; each one that is dismissed makes room for the next. */
const FAILURES_SHOWN = 2;

export function ImportBanners({ importer }: { importer: Importer }) {
  const { t } = useTranslation('documents');
  const { current, failures } = useStore(importer.state);
  return (
    <>
      {(current?.step === 'reading' || current?.step === 'storing') && (
        <TransferBanner
          message={t('opening', { name: current.name })}
          onCancel={current.step === 'reading' ? current.cancel : undefined}
        />
      )}
      {failures.slice(0, FAILURES_SHOWN).map(({ id, ...failure }) => (
        <FailureBanner key={id} {...failure} />
      ))}
    </>
  );
}
