import Grid from 'lucide-react-native/icons/grid-3x3';
import Keyboard from 'lucide-react-native/icons/keyboard';
import PenTool from 'lucide-react-native/icons/pen-tool';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Dialog, MenuButton, type MenuItem } from '@/components';
import { SwitchRow, type Glyph } from '@/design-system';
import { useCanEdit, useEditor, useEditorState } from '../../hooks/useEditor';
import { useRoomyToolbar } from '../../hooks/useRoomyToolbar';
import { usePreferences } from '../../model/preferences';
import { PaperDialog } from './PaperDialog';
import { ShortcutsDialog } from './ShortcutsDialog';

function StylusDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('editor');
  const stylusSeen = useEditorState((state) => state.stylusSeen);
  const chosen = usePreferences((preferences) => preferences.stylusOnly);
  return (
    <Dialog title={t('stylus.title')} onClose={onClose}>
      <SwitchRow
        label={t('stylus.only')}
        hint={t('stylus.hint')}
        value={chosen ?? stylusSeen}
        onChange={(stylusOnly) => usePreferences.setState({ stylusOnly })}
      />
    </Dialog>
  );
}

const DIALOGS = { paper: PaperDialog, stylus: StylusDialog, shortcuts: ShortcutsDialog };
type DialogName = keyof typeof DIALOGS;

export function BoardMenu({ actions }: { actions: MenuItem[] }) {
  const { t } = useTranslation('editor');
  const { board } = useEditor();
  const canEdit = useCanEdit();
  const hasKeyboard = useRoomyToolbar() && Platform.OS === 'web';
  const [open, setOpen] = useState<DialogName | null>(null);

  const opening = (name: DialogName, icon: Glyph) => ({
    label: t(`${name}.title`),
    icon,
    onPress: () => setOpen(name),
  });
  const mayChangePaper = canEdit && board.mayChange({ authorId: board.authorId, kind: 'paper' });
  const items = [
    ...actions,
    mayChangePaper && opening('paper', Grid),
    canEdit && opening('stylus', PenTool),
    hasKeyboard && opening('shortcuts', Keyboard),
  ];
  const OpenDialog = open && DIALOGS[open];
  return (
    <>
      <MenuButton label={t('menu')} title={t('menu')} items={items} />
      {OpenDialog && <OpenDialog onClose={() => setOpen(null)} />}
    </>
  );
}
