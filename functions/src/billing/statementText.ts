import { ENTRY_LABELS } from '@/domain/billing/entryLabels';
import { formatMoney } from '@/domain/billing/money';
import type { Statement, StatementLedger, StatementLine } from '@/domain/billing/statement';
import { escapeMarkup } from '@/domain/markup';
import type { Block, Message } from '../mail/message';
import { writeBalance } from '../mail/wording';

const PAGE_STYLE = `
  @page { margin: 18mm }
  body { color: #1F2B2A; font: 11pt/1.45 Nunito, 'Segoe UI', Helvetica, Arial, sans-serif }
  h1 { margin: 0; color: #17614F; font-size: 22pt }
  p { margin: 2pt 0; overflow-wrap: anywhere }
  table { width: 100%; margin-top: 22pt; border-collapse: collapse }
  tr { break-inside: avoid }
  th, td { padding: 6pt 0 6pt 14pt; border-bottom: 1px solid #E9E3D5; text-align: right;
    vertical-align: top; white-space: nowrap }
  th { border-color: #1F2B2A }
  tr > :nth-child(1) { padding-left: 0; text-align: left }
  tr > :nth-child(2) { width: 100%; text-align: left; white-space: normal; overflow-wrap: anywhere }
  tbody tr:first-child, tbody tr:last-child { font-weight: 700 }
  .owed tr:last-child td:last-child { color: #B3261E }`;

const days = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeZone: 'UTC' });
const day = (date: string) => days.format(new Date(date));
const periodOf = ({ from, to }: Statement) => `${day(from)} to ${day(to)}`;

const describe = ({ entry: { kind, reason, minutes, note }, studentName }: StatementLine) =>
  [ENTRY_LABELS[reason ?? kind], studentName, minutes && `${minutes} min`, note]
    .filter(Boolean)
    .join(' · ');

const tagged = (tag: string, text: string) => `<${tag}>${escapeMarkup(text)}</${tag}>`;
const row = (cells: string[], tag = 'td') =>
  `<tr>${cells.map((cell) => tagged(tag, cell)).join('')}</tr>`;

function tableOf(ledger: StatementLedger, { from, to }: Statement): string {
  const { currency, openingMinor, closingMinor } = ledger;
  const lines = ledger.lines.map((line) =>
    row([
      day(line.entry.date),
      describe(line),
      formatMoney(line.entry.amountMinor, currency),
      writeBalance(line.totalMinor, currency),
    ]),
  );
  return `<table class="${closingMinor < 0 ? 'owed' : ''}">
    <thead>${row(['Date', 'Description', `Amount (${currency})`, 'Balance'], 'th')}</thead>
    <tbody>
      ${row([day(from), 'Opening balance', '', writeBalance(openingMinor, currency)])}
      ${lines.join('')}
      ${row([day(to), 'Closing balance', '', writeBalance(closingMinor, currency)])}
    </tbody></table>`;
}

/** The statement as a page to print. */
export function statementPage(statement: Statement): string {
  const { practiceName, payerName, ledgers } = statement;
  return `<!doctype html><html lang="en"><head><meta charset="utf-8">
    ${tagged('title', `Statement for ${payerName}, ${periodOf(statement)}`)}
    <style>${PAGE_STYLE}</style></head><body><h1>Statement</h1>
    ${tagged('p', `From ${practiceName}`)}${tagged('p', `For ${payerName}`)}
    ${tagged('p', periodOf(statement))}
    ${ledgers.map((ledger) => tableOf(ledger, statement)).join('')}</body></html>`;
}

const factsOf = ({ currency, openingMinor, closingMinor, lines }: StatementLedger): Block => ({
  facts: [
    ['Opening balance', writeBalance(openingMinor, currency)],
    ...lines.map((line): [string, string] => [
      `${day(line.entry.date)} · ${describe(line)}`,
      formatMoney(line.entry.amountMinor, currency),
    ]),
    ['Closing balance', writeBalance(closingMinor, currency)],
  ],
});

export const statementMail = (statement: Statement): Omit<Message, 'to'> => ({
  subject: `Your statement from ${statement.practiceName}`,
  blocks: [
    `For ${statement.payerName}, ${periodOf(statement)}.`,
    ...statement.ledgers.map(factsOf),
  ],
});
