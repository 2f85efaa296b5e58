import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components';
import {
  Avatar,
  Badge,
  Card,
  Icon,
  Row,
  Stack,
  Text,
  Touchable,
  type TextProps,
} from '@/design-system';
import { prepaidLessons, type Balance } from '@/domain/billing/ledger';
import type { Payer } from '@/services/api/billing.api';
import { describeBalance } from '@/services/i18n/money';
import { useBalancesOf } from '../hooks/useBalances';

type StandingProps = Pick<Balance, 'amountMinor' | 'currency'> &
  Pick<TextProps, 'variant' | 'align'>;

/** "€30.00 owed" in red, or "€30.00 in credit" in green. */
export function Standing({ amountMinor, currency, ...text }: StandingProps) {
  const color = amountMinor < 0 ? 'danger' : amountMinor > 0 ? 'primary' : 'text';
  return (
    <Text variant="strong" color={color} {...text}>
      {describeBalance(amountMinor, currency)}
    </Text>
  );
}

export function LessonsLeft({ balance }: { balance: Balance }) {
  const { t } = useTranslation('billing');
  const prepaid = prepaidLessons(balance);
  if (!prepaid) return null;
  const label = t('balance.lessonsLeft', { count: prepaid.left });
  return <Badge tone={prepaid.low ? 'attention' : 'positive'} label={label} />;
}

const unsettled = (balances: Balance[] = []) => balances.filter((one) => one.amountMinor !== 0);

/** For the end of a row. Draws nothing for a settled account, or one the viewer may not read. */
export function BalanceBadge({ payer, caption }: { payer: Payer; caption?: string }) {
  const balances = unsettled(useBalancesOf(payer, { amongMany: true })?.data);
  return (
    <Stack gap="none" align="flex-end">
      {balances.map((balance) => (
        <Standing key={balance.id} {...balance} variant="label" />
      ))}
      {caption !== undefined && balances.length > 0 && (
        <Text variant="tiny" color="muted">
          {caption}
        </Text>
      )}
    </Stack>
  );
}

/** A card that opens the payer's Balance screen. */
export function BalanceSummary({ payer }: { payer: Payer }) {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const query = useBalancesOf(payer);
  if (!query) return null;

  return (
    <Loaded query={query}>
      {(balances) => (
        <Touchable onPress={() => navigation.navigate('Balance', { accountId: payer.id })}>
          <Card>
            <Row gap="md">
              <Avatar icon={Wallet} />
              <Stack gap="none" grow>
                <Text variant="caption" color="muted">
                  {t('balance.title')}
                </Text>
                {unsettled(balances).map((balance) => (
                  <Row key={balance.id} wrap>
                    <Standing {...balance} variant="heading" />
                    <LessonsLeft balance={balance} />
                  </Row>
                ))}
                {unsettled(balances).length === 0 && (
                  <Text variant="heading">{t('balance.settled')}</Text>
                )}
              </Stack>
              <Icon glyph={ChevronRight} color="muted" />
            </Row>
          </Card>
        </Touchable>
      )}
    </Loaded>
  );
}
