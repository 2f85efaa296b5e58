import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components';
import { Button, Card, Heading, Row, Text } from '@/design-system';
import type { Contact } from '@/domain/people/contact';
import { changeContactLogin } from '@/domain/people/contracts';
import { mayReaddress } from '@/domain/people/family';
import { useServerCall } from '@/services/api/hooks';
import { confirm } from '@/state/confirm';
import { useDateFormats, useStaff } from '@/state/session';
import { showToast } from '@/state/toast';
import { LoginBadge } from './LoginBadge';

function LoginActions({ contact, email }: { contact: Contact; email: string }) {
  const { id: contactId, name, userId, invitedAt } = contact;
  const { t } = useTranslation('people', { keyPrefix: 'login' });
  const change = useServerCall(changeContactLogin);
  const running = change.isPending && change.variables.action;

  const invite = () =>
    change.mutate(
      { contactId, action: 'invite' },
      { onSuccess: () => showToast(t('sent', { email })) },
    );

  async function remove() {
    const question = { title: t('removeTitle', { name }), message: t('removeMessage') };
    const sure =
      !userId || (await confirm({ ...question, confirmLabel: t('remove'), destructive: true }));
    if (sure) change.mutate({ contactId, action: 'remove' });
  }

  return (
    <>
      <ErrorBanner error={change.error} />
      <Row wrap>
        {!userId && (
          <Button
            variant="secondary"
            label={t(invitedAt ? 'resend' : 'invite')}
            busy={running === 'invite'}
            onPress={invite}
          />
        )}
        {(userId !== null || invitedAt) && (
          <Button
            variant={userId ? 'secondary' : 'quietDanger'}
            label={t(userId ? 'remove' : 'withdraw')}
            busy={running === 'remove'}
            onPress={remove}
          />
        )}
      </Row>
    </>
  );
}

/** Without `onEdit` the card only informs. */
export function LoginCard({ contact, onEdit }: { contact: Contact; onEdit?: () => void }) {
  const { kind, email, userId, invitedAt } = contact;
  const { t } = useTranslation('people', { keyPrefix: 'login' });
  const formats = useDateFormats();
  const setsAddress = mayReaddress(useStaff(), contact);
  const withoutLogin = invitedAt
    ? t('invited', { date: formats.date(invitedAt) })
    : t(`offer.${kind}`);
  return (
    <Card>
      <Row justify="space-between">
        <Heading>{t('title')}</Heading>
        <LoginBadge contact={contact} />
      </Row>
      <Text variant="caption" color="muted">
        {userId ? t('linked') : withoutLogin}
      </Text>
      {onEdit && email !== null && <LoginActions contact={contact} email={email} />}
      {onEdit && !email && setsAddress && (
        <Row>
          <Button variant="secondary" label={t('addEmail')} onPress={onEdit} />
        </Row>
      )}
    </Card>
  );
}
