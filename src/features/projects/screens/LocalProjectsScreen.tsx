import FolderOpen from 'lucide-react-native/icons/folder-open';
import Import from 'lucide-react-native/icons/import';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  ErrorBanner,
  HeaderButton,
  Screen,
  SEARCHABLE_FROM,
  SearchField,
  usePagedRows,
} from '@/components';
import { Button } from '@/design-system';
import { matchesSearch } from '@/domain/search';
import { BoardResults, useNameDialog } from '@/features/boards';
import type { ScreenProps } from '@/navigation';
import { addProject } from '@/services/projects/projectList';
import { ProjectCard } from '../components/ProjectCard';
import { useImport } from '../hooks/useImport';
import { useProjects } from '../hooks/useProjects';

const PAGE = 24;

export default function LocalProjectsScreen({ navigation }: ScreenProps<'LocalProjects'>) {
  const { t } = useTranslation(['library', 'common']);
  const projects = useProjects();
  const importing = useImport();
  const { askName, dialog } = useNameDialog();
  const [search, setSearch] = useState('');
  const searching = search.trim() !== '';
  const found = projects.data?.filter(({ name }) => matchesSearch(search, name));
  const count = found?.length ?? 0;
  const { rows, showMore } = usePagedRows(found ?? [], PAGE);

  const create = () =>
    askName({
      title: t('projects.newTitle'),
      suggestion: t('projects.untitled'),
      submitLabel: t('create'),
      async save(name, projectId) {
        await addProject(projectId, name);
        navigation.navigate('Project', { projectId });
      },
    });

  return (
    <Screen
      title={t('projects.title')}
      subtitle={t('projects.subtitle')}
      width="wideColumn"
      onDevice
      actions={
        <>
          <HeaderButton
            variant="secondary"
            icon={Import}
            label={t('projects.import')}
            busy={importing.isPending}
            onPress={() => importing.mutate()}
          />
          <HeaderButton icon={Plus} label={t('projects.newTitle')} onPress={create} />
        </>
      }
    >
      <ErrorBanner error={importing.error}>
        <Button variant="quietDanger" label={t('common:close')} onPress={importing.reset} />
      </ErrorBanner>
      {(searching || count >= SEARCHABLE_FROM) && (
        <SearchField label={t('projects.search')} value={search} onChangeText={setSearch} />
      )}
      <BoardResults
        list={{ ...projects, data: found && rows, searching, showMore }}
        empty={
          <EmptyState
            icon={FolderOpen}
            title={t('projects.emptyTitle')}
            message={t('projects.emptyMessage')}
            action={{ icon: Plus, label: t('new'), variant: 'secondary', onPress: create }}
          />
        }
      >
        {(project) => <ProjectCard project={project} />}
      </BoardResults>
      {dialog}
    </Screen>
  );
}
