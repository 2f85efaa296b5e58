import { escapeMarkup } from '@/domain/markup';
import type { Block, Fact, Message } from './message';

// Mail apps drop style sheets, so each element carries its own style.
const STYLES = {
  page: "margin:0;padding:24px 12px;background:#FCF8F0;color:#1F2B2A;font:16px/1.5 Nunito,'Segoe UI',Helvetica,Arial,sans-serif",
  column: 'max-width:560px;margin:0 auto;overflow-wrap:anywhere',
  brand: 'margin:0 0 16px 28px;color:#17614F;font-size:20px;font-weight:800',
  card: 'padding:28px 28px 12px;border-radius:24px;background:#FFFFFF',
  heading: 'margin:0 0 16px;font-size:24px;line-height:1.25;font-weight:800',
  title: 'margin:24px 0 4px;color:#17614F;font-size:16px;font-weight:800',
  paragraph: 'margin:0 0 16px',
  table: 'width:100%;margin:0 0 16px;border-collapse:collapse;font-size:16px',
  label: 'padding:8px 16px 8px 0;border-top:1px solid #E9E3D5;color:#53625F',
  value: 'padding:8px 0;border-top:1px solid #E9E3D5;font-weight:700;text-align:right',
  button:
    'display:inline-block;margin:8px 0 16px;padding:12px 28px;border-radius:999px;background:#17614F;color:#FFFFFF;font-weight:700;text-decoration:none',
  footnote: 'margin:16px 28px 0;color:#53625F;font-size:13px',
};

type Style = keyof typeof STYLES;

const around = (tag: string, style: Style, ...html: string[]) =>
  `<${tag} style="${STYLES[style]}">${html.join('')}</${tag}>`;

const written = (tag: string, style: Style, text: string) =>
  around(tag, style, escapeMarkup(text).replaceAll('\n', '<br>'));

const factRow = ([label, value]: Fact) =>
  `<tr>${written('td', 'label', label)}${written('td', 'value', value)}</tr>`;

function blockAsHtml(block: Block): string {
  if (typeof block === 'string') return written('p', 'paragraph', block);
  const title = block.title ? written('h2', 'title', block.title) : '';
  if ('text' in block) return title + blockAsHtml(block.text);
  return title + around('table', 'table', ...block.facts.map(factRow));
}

function blockAsText(block: Block): string {
  if (typeof block === 'string') return block;
  const lines = 'text' in block ? [block.text] : block.facts.map((fact) => fact.join(': '));
  return [block.title, ...lines].filter(Boolean).join('\n');
}

const buttonFor = ({ label, url }: NonNullable<Message['action']>) =>
  `<a href="${escapeMarkup(url)}" style="${STYLES.button}">${escapeMarkup(label)}</a>`;

export function layOut(message: Message): { html: string; text: string } {
  const { subject, heading = subject, action, footnote } = message;
  const blocks = message.blocks.filter((block): block is Block => Boolean(block));
  const card = around(
    'div',
    'card',
    written('h1', 'heading', heading),
    ...blocks.map(blockAsHtml),
    action ? buttonFor(action) : '',
  );
  const smallPrint = footnote ? written('p', 'footnote', footnote) : '';
  const column = around('div', 'column', written('p', 'brand', 'Chalkhour'), card, smallPrint);
  const link = action && `${action.label}: ${action.url}`;
  return {
    html: `<!doctype html><html lang="en">${around('body', 'page', column)}</html>`,
    text: [heading, ...blocks.map(blockAsText), link, footnote].filter(Boolean).join('\n\n'),
  };
}
