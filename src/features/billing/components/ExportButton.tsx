import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { HeaderButton } from '@/components';
import { Button } from '@/design-system';
import { showError } from '@/state/toast';

interface ExportButtonProps {
  run: () => Promise<void> | void;
  /** `quiet` beside a section's title, where a phone has room for the label. */
  variant?: 'secondary' | 'quiet';
}

export function ExportButton({ run, variant = 'secondary' }: ExportButtonProps) {
  const { t } = useTranslation('billing');
  const exporting = useMutation({ mutationFn: async () => run(), onError: showError });
  const Control = variant === 'quiet' ? Button : HeaderButton;
  return (
    <Control
      variant={variant}
      icon={Download}
      label={t('exportCsv')}
      busy={exporting.isPending}
      onPress={() => exporting.mutate()}
    />
  );
}
