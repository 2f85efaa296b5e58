import File from 'lucide-react-native/icons/file';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Plus from 'lucide-react-native/icons/plus';
import Presentation from 'lucide-react-native/icons/presentation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, HeaderButton, Menu, Screen, SearchField } from '@/components';
import { BoardResults, useBoardActions } from '@/features/boards';
import { ChooseBoardDialog } from '../components/ChooseBoardDialog';
import { TemplateCard } from '../components/TemplateCard';
import { useTemplates } from '../hooks/useTemplates';

export default function TemplatesScreen() {
  const { t } = useTranslation('library');
  const [search, setSearch] = useState('');
  const [choosing, setChoosing] = useState<'start' | 'board' | null>(null);
  const list = useTemplates(search);
  const actions = useBoardActions();
  const create = { icon: Plus, label: t('templates.create'), onPress: () => setChoosing('start') };
  const stopChoosing = () => setChoosing(null);
  const startBlank = () => actions.create('template');

  const starts = [
    {
      label: t('templates.blank'),
      description: t('templates.blankHint'),
      icon: File,
      onPress: startBlank,
    },
    {
      label: t('templates.fromBoard'),
      description: t('templates.fromBoardHint'),
      icon: Presentation,
      onPress: () => setChoosing('board'),
    },
  ];

  return (
    <Screen title={t('templates.title')} width="wideColumn" actions={<HeaderButton {...create} />}>
      {(search !== '' || list.data?.length !== 0) && (
        <SearchField label={t('templates.search')} value={search} onChangeText={setSearch} />
      )}
      <BoardResults
        list={list}
        empty={
          <EmptyState
            icon={LayoutTemplate}
            title={t('templates.emptyTitle')}
            message={t('templates.emptyMessage')}
            action={{ ...create, label: t('create'), variant: 'secondary' }}
          />
        }
      >
        {(template) => <TemplateCard template={template} actions={actions} />}
      </BoardResults>
      {choosing === 'start' && (
        <Menu title={t('templates.create')} items={starts} onClose={stopChoosing} />
      )}
      {choosing === 'board' && (
        <ChooseBoardDialog
          onChoose={actions.saveAsTemplate}
          onStartBlank={startBlank}
          onClose={stopChoosing}
        />
      )}
      {actions.dialog}
    </Screen>
  );
}
