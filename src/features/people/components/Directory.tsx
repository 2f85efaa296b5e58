import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState, SearchField } from '@/components';
import { Row, Segmented, size, Stack, useRoomFor } from '@/design-system';
import type { ContactKind } from '@/domain/people/contact';
import { lookUp, SHELVES, type DirectoryEntry, type Shelf } from '@/domain/people/directory';
import { ContactList } from './ContactList';

interface DirectoryProps {
  directory: DirectoryEntry[];
  onAdd: (kind: ContactKind) => void;
}

export function Directory({ directory, onAdd }: DirectoryProps) {
  const { t } = useTranslation('people');
  const wide = useRoomFor(size.wideWindow);
  const [shelf, setShelf] = useState<Shelf>('student');
  const [search, setSearch] = useState('');
  const found = lookUp(directory, shelf, search);
  const place = search.trim() ? 'search' : shelf;
  const Filters = wide ? Row : Stack;

  return (
    <Stack gap="lg">
      {directory.length > 0 && (
        <Filters gap="md">
          <Stack grow={wide}>
            <SearchField label={t('search')} value={search} onChangeText={setSearch} />
          </Stack>
          {place !== 'search' && (
            <Stack style={wide && styles.shelves}>
              <Segmented
                label={t('shelf')}
                choices={SHELVES.map((value) => ({ value, label: t(`shelves.${value}`) }))}
                value={shelf}
                onChange={setShelf}
              />
            </Stack>
          )}
        </Filters>
      )}
      {found.length > 0 ? (
        <ContactList key={place} entries={found} />
      ) : (
        <EmptyState
          icon={place === 'search' ? Search : Users}
          title={t(`empty.${place}.title`)}
          message={t(`empty.${place}.message`)}
          action={
            place === 'student' || place === 'parent'
              ? {
                  label: t(`empty.${place}.action`),
                  variant: 'secondary',
                  onPress: () => onAdd(place),
                }
              : undefined
          }
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ shelves: { minWidth: 290 } });
