import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useTranslation } from 'react-i18next';
import { Menu, type Anchor } from '@/components';
import { useServices } from '@/services/context';
import { useEditor, useParts } from '../../hooks/useEditor';
import { paste, useClipboard } from '../../model/clipboard';
import { gather } from '../../model/parts';

export function InsertMenu(props: { anchor: Anchor; onClose: () => void }) {
  const { t } = useTranslation('editor');
  const editor = useEditor();
  const { media } = useServices();
  const offered = gather(useParts(), ({ insert }) => insert);
  const pasting = useClipboard(({ copied }) => copied !== null) && {
    label: t('selection.paste'),
    icon: ClipboardPaste,
    onPress: () => paste(editor, media),
  };
  return <Menu title={t('insert')} items={[pasting, ...offered]} {...props} />;
}
