import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, IconButton, ListRow, Stack, type Glyph } from '@/design-system';
import { afterModalCloses } from '@/services/device/afterModalCloses';
import { Dialog } from './Dialog';
import type { SheetProps } from './Sheet';

export interface MenuItem {
  label: string;
  description?: string;
  icon: Glyph;
  destructive?: boolean;
  onPress: () => void;
}

interface MenuProps {
  title: string;
  /** Falsy entries are left out, so that an item can be written as `condition && item`. */
  items: (MenuItem | false | null | undefined)[];
}

export function Menu({ items, ...dialog }: MenuProps & Pick<SheetProps, 'anchor' | 'onClose'>) {
  return (
    <Dialog {...dialog}>
      <Stack gap="none">
        {items.map(
          (item) =>
            item && (
              <ListRow
                key={item.label}
                title={item.label}
                titleColor={item.destructive ? 'danger' : 'text'}
                subtitle={item.description}
                leading={<Icon glyph={item.icon} color={item.destructive ? 'danger' : 'primary'} />}
                trailing={null}
                onPress={() => {
                  dialog.onClose();
                  afterModalCloses(item.onPress);
                }}
              />
            ),
        )}
      </Stack>
    </Dialog>
  );
}

/** The "…" button of a row or a card; `title` is the name of what it acts on. */
export function MenuButton(menu: MenuProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('moreAbout', { name: menu.title })}
        onPress={() => setOpen(true)}
      />
      {open && <Menu {...menu} onClose={() => setOpen(false)} />}
    </>
  );
}
