import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BoardExtension, BoardParts, ExtensionProps } from '@/features/editor';
import { ExportSheet } from './components/ExportSheet';

function useParts(props: ExtensionProps): BoardParts {
  const { t } = useTranslation('library');
  const [open, setOpen] = useState(false);
  return {
    menu: [
      { label: t('export.title'), icon: Share, prominent: true, onPress: () => setOpen(true) },
    ],
    overlay: open && <ExportSheet {...props} onClose={() => setOpen(false)} />,
  };
}

export const exportExtension: BoardExtension = { useParts };
