import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ErrorBanner } from '@/components';
import { Avatar, ListRow, ProgressBar, Stack, useTheme } from '@/design-system';
import type { ExtensionProps } from '@/features/editor';
import { FORMATS } from '../formats';
import { useExport } from '../hooks/useExport';
import { SlidingSheet } from './SlidingSheet';

export function ExportSheet({ board, editor, onClose }: ExtensionProps & { onClose: () => void }) {
  const { t } = useTranslation('library');
  const { colors } = useTheme();
  const [formats] = useState(() => FORMATS.filter(({ suits }) => suits?.(board.scene) ?? true));
  const { start, busy, input, error, progress } = useExport(board, editor, onClose);
  const spinner = <ActivityIndicator aria-label={t('export.working')} color={colors.primary} />;

  return (
    <SlidingSheet title={t('export.title')} onClose={onClose}>
      <ErrorBanner error={error} />
      <Stack gap="none">
        {formats.map((format) => (
          <ListRow
            key={format.name}
            title={t(`export.formats.${format.name}.label`)}
            subtitle={t(`export.formats.${format.name}.hint`)}
            leading={<Avatar icon={format.icon} />}
            trailing={busy && format === input ? spinner : null}
            disabled={busy && format !== input}
            onPress={() => busy || start(format)}
          />
        ))}
      </Stack>
      {busy && progress > 0 && <ProgressBar label={t('export.working')} fraction={progress} />}
    </SlidingSheet>
  );
}
