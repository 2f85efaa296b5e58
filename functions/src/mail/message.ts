export type Fact = [label: string, value: string];

/** A paragraph, a titled passage, or a table of labels and values. All of it is plain text. */
export type Block = string | { title: string; text: string } | { title?: string; facts: Fact[] };

export interface Attachment {
  filename: string;
  contentType: string;
  content: string | Buffer;
}

export interface Message {
  to: string;
  /** The tutor, when a family might answer. */
  replyTo?: string | null;
  subject: string;
  /** The subject, unless given. */
  heading?: string;
  /** Falsy entries are left out, so that a block can be written as `condition && block`. */
  blocks: (Block | false | null | undefined)[];
  action?: { label: string; url: string };
  /** Small print below the button. */
  footnote?: string;
  attachments?: Attachment[];
}
