/** XML has no way to write these at all, and one of them would spoil the whole file. */
const NOT_IN_XML = /[^\t\n\r\x20-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** Keeps text as text inside an element or a double-quoted attribute of HTML or SVG. */
export const escapeMarkup = (text: string) =>
  text.replace(NOT_IN_XML, '').replace(/[&<>"]/g, (sign) => `&#${sign.charCodeAt(0)};`);
