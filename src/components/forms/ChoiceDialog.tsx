import Check from 'lucide-react-native/icons/check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, Icon, ListRow, Stack, Text, useWideWindow, type Choice } from '@/design-system';
import { matchesSearch } from '@/domain/search';
import { Dialog } from '../overlays/Dialog';
import type { Anchor } from '../overlays/useAnchoring';
import { ShowMore } from '../paging/ShowMore';
import { usePagedRows } from '../paging/usePagedRows';
import { SEARCHABLE_FROM, SearchField } from './SearchField';

const PAGE = 50;

function Tick({ on, boxed }: { on: boolean; boxed?: boolean }) {
  if (on) return <Icon glyph={boxed ? SquareCheck : Check} color="primary" />;
  return boxed && <Icon glyph={Square} color="outline" />;
}

interface ChoiceDialogProps<Value extends string> {
  title: string;
  choices: readonly Choice<Value>[];
  chosen: readonly (Value | null)[];
  multiple?: boolean;
  anchor?: Anchor;
  onPick: (value: Value) => void;
  onClose: () => void;
}

export function ChoiceDialog<Value extends string>(props: ChoiceDialogProps<Value>) {
  const { title, choices, chosen, multiple, anchor, onPick, onClose } = props;
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const found = choices.filter((choice) => matchesSearch(search, choice.label, choice.description));
  const page = usePagedRows(found, PAGE);
  // Elsewhere a keyboard would rise over the choices.
  const atDesk = useWideWindow() && Platform.OS === 'web';

  function pickOnlyMatch() {
    const [match, ...others] = found;
    if (match && others.length === 0) onPick(match.value);
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      anchor={anchor}
      header={
        choices.length >= SEARCHABLE_FROM && (
          <SearchField
            value={search}
            onChangeText={setSearch}
            onSubmitEditing={pickOnlyMatch}
            autoFocus={atDesk}
          />
        )
      }
      footer={multiple && <Button label={t('done')} onPress={onClose} />}
    >
      {found.length === 0 ? (
        <Text color="muted">{t(search ? 'noMatches' : 'noChoices')}</Text>
      ) : (
        <Stack gap="none" role={multiple ? 'group' : 'radiogroup'} aria-label={title}>
          {page.rows.map(({ value, label, description }) => (
            <ListRow
              key={value}
              role={multiple ? 'checkbox' : 'radio'}
              aria-checked={chosen.includes(value)}
              title={label}
              titleColor={chosen.includes(value) ? 'primary' : 'text'}
              subtitle={description}
              trailing={<Tick on={chosen.includes(value)} boxed={multiple} />}
              onPress={() => onPick(value)}
            />
          ))}
        </Stack>
      )}
      <ShowMore page={page} />
    </Dialog>
  );
}
