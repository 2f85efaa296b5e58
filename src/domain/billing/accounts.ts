import type { Contact } from '../people/contact';
import { prepaidLessons, type Balance } from './ledger';

export const ACCOUNT_STATES = ['owing', 'low', 'credit', 'settled'] as const;

/** A payer, with each of their balances that is not zero. */
export interface PayerAccount {
  payer: Contact;
  balances: Balance[];
  state: (typeof ACCOUNT_STATES)[number];
  childNames: string[];
}

function stateOf(balances: readonly Balance[]): PayerAccount['state'] {
  if (balances.some(({ amountMinor }) => amountMinor < 0)) return 'owing';
  if (balances.some((balance) => prepaidLessons(balance)?.low)) return 'low';
  return balances.length > 0 ? 'credit' : 'settled';
}

const debtOf = ({ balances }: PayerAccount) =>
  Math.max(0, ...balances.map(({ amountMinor }) => -amountMinor));

/** Everyone who pays, largest debt first. Money keeps even an archived contact in the list. */
export function accountsOf(contacts: readonly Contact[], balances: readonly Balance[]) {
  const accounts = new Map<string | null, Omit<PayerAccount, 'state'>>(
    contacts.map((payer) => [payer.id, { payer, balances: [], childNames: [] }]),
  );
  for (const { parentId, name } of contacts) accounts.get(parentId)?.childNames.push(name);
  for (const balance of balances) {
    if (balance.amountMinor !== 0) accounts.get(balance.accountId)?.balances.push(balance);
  }
  return [...accounts.values()]
    .map((account): PayerAccount => ({ ...account, state: stateOf(account.balances) }))
    .filter(({ payer, state }) => state !== 'settled' || !(payer.parentId ?? payer.archived))
    .sort((one, other) => debtOf(other) - debtOf(one));
}
