import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BoardExtension, BoardParts, ExtensionProps } from '@/features/editor';
import { useOptionalStaff } from '@/state/session';
import { InsertTemplateDialog } from './components/InsertTemplateDialog';

function useParts(props: ExtensionProps): BoardParts {
  const { t } = useTranslation('library');
  const [open, setOpen] = useState(false);
  if (!useOptionalStaff()) return {};
  return {
    insert: [{ label: t('templates.insert'), icon: LayoutTemplate, onPress: () => setOpen(true) }],
    overlay: open && <InsertTemplateDialog {...props} onClose={() => setOpen(false)} />,
  };
}

export const templatesExtension: BoardExtension = { useParts };
