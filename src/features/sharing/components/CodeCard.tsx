import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { Button, radius, Row, space, Stack, Text, themedStyles } from '@/design-system';
import { AppError } from '@/domain/errors';
import { revokeInviteCode } from '@/domain/sharing/contracts';
import { joinLink, spacedCode, type InviteCode } from '@/domain/sharing/inviteCode';
import { useServerCall } from '@/services/api/hooks';
import { useServices } from '@/services/context';
import { shareText } from '@/services/device/shareText';
import { confirm } from '@/state/confirm';
import { useDateFormats } from '@/state/session';
import { showError, showToast } from '@/state/toast';

async function copy(text: string, confirmation: string) {
  if (await setStringAsync(text).catch(() => false)) showToast(confirmation);
  else showError(new AppError('unknown'));
}

function ShareButtons({ code, title }: { code: string; title: string }) {
  const { t } = useTranslation('sharing');
  const styles = useStyles();
  const link = joinLink(useServices().settings.appUrl, code);
  const message = t('invite.message', { title, code: spacedCode(code), link });
  return (
    <Row wrap>
      <Button
        variant="secondary"
        icon={Copy}
        label={t('invite.copyCode')}
        onPress={() => copy(code, t('invite.codeCopied'))}
        style={styles.share}
      />
      <Button
        variant={shareText ? 'secondary' : 'primary'}
        icon={Link}
        label={t('invite.copyLink')}
        onPress={() => copy(link, t('invite.linkCopied'))}
        style={styles.share}
      />
      {shareText && (
        <Button
          icon={Share}
          label={t('invite.share')}
          onPress={() => shareText?.(message).catch(showError)}
          style={styles.share}
        />
      )}
    </Row>
  );
}

function RevokeButton({ code }: { code: string }) {
  const { t } = useTranslation('sharing');
  const { mutateAsync, isPending } = useServerCall(revokeInviteCode);
  async function revoke() {
    const sure = await confirm({
      title: t('invite.revokeQuestion'),
      message: t('invite.revokeMessage'),
      confirmLabel: t('invite.revokeConfirm'),
      destructive: true,
    });
    if (sure) await mutateAsync({ code }).then(() => showToast(t('invite.revoked')), showError);
  }
  return (
    <Button variant="quietDanger" label={t('invite.revoke')} busy={isPending} onPress={revoke} />
  );
}

export function CodeCard({ invite, boardTitle }: { invite: InviteCode; boardTitle: string }) {
  const { t } = useTranslation('sharing');
  const styles = useStyles();
  const dates = useDateFormats();
  const { code, closed, expiresAt } = invite;
  return (
    <Stack>
      <Stack gap="none" style={styles.plate}>
        <Text
          selectable
          testID="invite-code"
          variant="display"
          align="center"
          color={closed ? 'muted' : 'text'}
          maxFontSizeMultiplier={1.2}
          style={styles.code}
        >
          {spacedCode(code)}
        </Text>
        <Row wrap gap="none" justify="flex-end">
          <Stack style={styles.note}>
            <Text variant="caption" color="muted">
              {closed
                ? t('invite.closed')
                : t('invite.expires', { time: dates.dayAndTime(expiresAt) })}
            </Text>
          </Stack>
          <RevokeButton code={code} />
        </Row>
      </Stack>
      {!closed && <ShareButtons code={code} title={boardTitle} />}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  plate: { backgroundColor: colors.sunken, borderRadius: radius.card, padding: space.sm },
  code: { letterSpacing: 4, paddingTop: space.xl, paddingBottom: space.md },
  note: { flexGrow: 1, maxWidth: '100%', paddingLeft: space.md },
  share: { flexGrow: 1 },
}));
