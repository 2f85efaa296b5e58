import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BoardExtension } from '@/features/editor';
import { ExportSheet } from './components/ExportSheet';

export const exportExtension: BoardExtension = {
  useParts(props) {
    const { t } = useTranslation('library');
    const [open, setOpen] = useState(false);
    return {
      menu: [
        { label: t('export.title'), icon: Share, prominent: true, onPress: () => setOpen(true) },
      ],
      overlay: open && <ExportSheet {...props} onClose={() => setOpen(false)} />,
    };
  },
};
