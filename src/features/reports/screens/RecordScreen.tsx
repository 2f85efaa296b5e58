import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import Presentation from 'lucide-react-native/icons/presentation';
import { useTranslation } from 'react-i18next';
import { ButtonGroup, Columns, Loaded, Screen } from '@/components';
import { Button } from '@/design-system';
import type { LessonRecord } from '@/domain/billing/record';
import type { Lesson } from '@/domain/lessons/lesson';
import {
  AdjustmentButton,
  useContactName,
  useMayPostFor,
  useSeesBalances,
} from '@/features/billing';
import type { ScreenProps } from '@/navigation';
import { recordById } from '@/services/api/billing.api';
import { useLiveDocument } from '@/services/api/hooks';
import { lessonById } from '@/services/api/lessons.api';
import { contactById } from '@/services/api/people.api';
import { dotted } from '@/services/i18n/dotted';
import { RecordEntries } from '../components/RecordEntries';
import { RecordFacts } from '../components/RecordFacts';
import { RecordSum } from '../components/RecordSum';

function RecordDetail({ record, lesson }: { record: LessonRecord; lesson?: Lesson | null }) {
  const { boardId, lessonId, payerId, currency, endedAt } = record;
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const payer = useLiveDocument(contactById(payerId)).data;
  const seesBalances = useSeesBalances();
  const mayPost = useMayPostFor(payer);
  const asOf = endedAt.toISOString();

  const summary = (
    <>
      <RecordSum record={record} />
      <ButtonGroup>
        <Button
          icon={Presentation}
          label={t('record.openBoard')}
          onPress={() => navigation.navigate('Board', { boardId, lessonId, asOf })}
        />
        {lesson && (
          <Button
            variant="secondary"
            icon={Calendar}
            label={t('record.openLesson')}
            onPress={() => navigation.navigate('Lesson', { lessonId }, { pop: true })}
          />
        )}
        {mayPost && <AdjustmentButton accountId={payerId} currency={currency} record={record} />}
      </ButtonGroup>
    </>
  );

  return (
    <Columns summary={summary}>
      <RecordFacts record={record} teacherName={lesson?.teacherName} payerName={payer?.name} />
      {payer && seesBalances && <RecordEntries record={record} payer={payer} />}
    </Columns>
  );
}

export default function RecordScreen({ route }: ScreenProps<'Record'>) {
  const { t } = useTranslation('reports');
  const query = useLiveDocument(recordById(route.params.recordId));
  const lesson = useLiveDocument(query.data ? lessonById(query.data.lessonId) : null).data;
  const student = useContactName(query.data?.studentId ?? null);
  return (
    <Screen title={t('record.title')} subtitle={dotted(student, lesson?.title)} width="wideColumn">
      <Loaded query={query}>{(record) => <RecordDetail record={record} lesson={lesson} />}</Loaded>
    </Screen>
  );
}
