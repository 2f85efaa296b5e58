import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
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

/** The "…" button of a row, a card or a bar; `title` is the name of what it acts on. */
export function MenuButton({ label, ...menu }: MenuProps & { label?: string }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const anchor = useRef<View>(null);
  return (
    <View ref={anchor}>
      <IconButton
        icon={Ellipsis}
        label={label ?? t('moreAbout', { name: menu.title })}
        onPress={() => setOpen(true)}
      />
      {open && <Menu {...menu} anchor={anchor} onClose={() => setOpen(false)} />}
    </View>
  );
}
