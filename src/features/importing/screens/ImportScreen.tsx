import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorBanner, HeaderButton, Loaded, Screen } from '@/components';
import { Banner, Button } from '@/design-system';
import { importStudents } from '@/domain/importing/contracts';
import { ignoredHeadings } from '@/domain/importing/sheet';
import { isAdmin } from '@/domain/organisation/staff';
import { useOpenTab } from '@/navigation';
import { useServerCall } from '@/services/api/hooks';
import { useStaff } from '@/state/session';
import { AssumptionFields } from '../components/AssumptionFields';
import { ImportGuide } from '../components/ImportGuide';
import { PreviewLists } from '../components/PreviewLists';
import { usePreview } from '../hooks/usePreview';
import { useSheet } from '../hooks/useSheet';

function Importer() {
  const { t } = useTranslation('importing');
  const practiceId = useStaff().practice.id;
  const openTab = useOpenTab();
  const importing = useServerCall(importStudents);
  const { chosen, error, choose } = useSheet(importing.reset);
  const { query, assume } = usePreview(chosen?.sheet);
  const rows = query.data?.preview.new.map(({ row }) => row);
  const ignored = chosen && ignoredHeadings(chosen.sheet).join(', ');

  const footer = importing.data ? (
    <Banner tone="positive" icon={CircleCheck} message={t('done', { count: importing.data.added })}>
      <Button variant="quiet" label={t('seeStudents')} onPress={() => openTab('People')} />
    </Banner>
  ) : (
    rows && (
      <>
        <ErrorBanner error={importing.error} />
        <Button
          label={t('submit', { count: rows.length })}
          disabled={rows.length === 0}
          busy={importing.isPending}
          onPress={() => importing.mutate({ practiceId, rows })}
        />
      </>
    )
  );

  return (
    <Screen
      title={t('title')}
      subtitle={chosen?.name}
      footer={footer}
      actions={
        chosen && (
          <HeaderButton
            variant="secondary"
            icon={Upload}
            label={t('chooseAnother')}
            onPress={choose}
          />
        )
      }
    >
      <ErrorBanner error={error} />
      {chosen ? (
        <Loaded query={query}>
          {({ assumed, preview }) => (
            <>
              <AssumptionFields assumed={assumed} onChange={assume} />
              {ignored ? <Banner message={t('ignored', { headings: ignored })} /> : null}
              <PreviewLists preview={preview} />
            </>
          )}
        </Loaded>
      ) : (
        <ImportGuide onChoose={choose} />
      )}
    </Screen>
  );
}

export default function ImportScreen() {
  const { t } = useTranslation('importing');
  if (isAdmin(useStaff())) return <Importer />;
  return (
    <Screen title={t('title')}>
      <EmptyState icon={Lock} title={t('adminsOnly.title')} message={t('adminsOnly.message')} />
    </Screen>
  );
}
