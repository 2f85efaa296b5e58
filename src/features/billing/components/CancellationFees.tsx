import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components';
import { Avatar, Button, ListCard, ListRow, Section, Text } from '@/design-system';
import type { Quote } from '@/domain/billing/contracts';
import type { Lesson } from '@/domain/lessons/lesson';
import { isAdmin, mayRun } from '@/domain/organisation/staff';
import { entriesForLesson } from '@/services/api/billing.api';
import { useLiveList } from '@/services/api/hooks';
import { describeRate, money } from '@/services/i18n/money';
import { useOptionalStaff } from '@/state/session';
import { useUsualCurrency } from '../hooks/usePackages';
import { useQuote } from '../hooks/useQuote';
import { FeeDialog } from './FeeDialog';

function FeeRow({ lesson, student }: { lesson: Lesson; student: Quote['students'][number] }) {
  const { name, rate, payerId } = student;
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const [charging, setCharging] = useState(false);
  const usualCurrency = useUsualCurrency().data;
  const currency = rate?.currency ?? usualCurrency;
  const payer = { id: payerId, practiceId: lesson.practiceId };
  const entries = useLiveList(entriesForLesson(payer, lesson.id)).data;
  const fee = entries?.find((entry) => entry.studentId === student.id && !entry.reversesId);
  const reversed = entries?.some((entry) => entry.reversesId === fee?.id);
  const person = { title: name, leading: <Avatar name={name} /> };

  return (
    <>
      {fee ? (
        <ListRow
          {...person}
          subtitle={t(reversed ? 'lesson.feeReversed' : 'lesson.feeCharged')}
          trailing={<Text variant="strong">{money(-fee.amountMinor, fee.currency)}</Text>}
          onPress={() => navigation.navigate('Balance', { accountId: payerId })}
        />
      ) : (
        <ListRow
          {...person}
          subtitle={rate ? describeRate(rate) : t('noPackage')}
          action={
            <Button
              variant="quiet"
              label={t('lesson.chargeFee')}
              aria-label={t('lesson.chargeFeeFor', { name })}
              disabled={!entries}
              onPress={() => setCharging(true)}
            />
          }
        />
      )}
      {charging && currency && (
        <FeeDialog {...{ lesson, student, currency }} onClose={() => setCharging(false)} />
      )}
    </>
  );
}

function FeeRows({ lesson }: { lesson: Lesson }) {
  return (
    <Loaded query={useQuote(lesson.id)}>
      {({ students }) => (
        <ListCard>
          {students.map((student) => (
            <FeeRow key={student.id} lesson={lesson} student={student} />
          ))}
        </ListCard>
      )}
    </Loaded>
  );
}

export function CancellationFees({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation('billing');
  const staff = useOptionalStaff();
  if (!staff || !isAdmin(staff) || !mayRun(staff, lesson)) return null;
  return (
    <Section title={t('lesson.fees')}>
      <Text color="muted">{t('lesson.feesHint')}</Text>
      <FeeRows lesson={lesson} />
    </Section>
  );
}
