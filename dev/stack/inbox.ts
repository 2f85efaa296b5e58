import { createServer } from 'node:http';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { INBOX_URL, LOOPBACK, PORTS } from '../addresses';
import { inboxPage, type Mail } from './inboxPage';

/** Keeps all mail sent to it, for a browser at `/` and for tests at `/messages?to=`. */
export function startInbox() {
  const messages: Mail[] = [];
  /** Addresses for which the server plays dead: `PUT` and `DELETE /outage?to=`. */
  const outages = new Set<string | null>();

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(outages.has(address) ? Object.assign(new Error('Down'), { responseCode: 421 }) : null),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then((mail) => {
        messages.push({
          to: envelope.rcptTo.map(({ address }) => address),
          subject: mail.subject ?? '',
          text: mail.text ?? '',
          html: mail.html || mail.textAsHtml || '',
          attachments: mail.attachments.map(({ filename = 'file', contentType, content }) => ({
            filename,
            contentType,
            base64: content.toString('base64'),
          })),
        });
        done();
      }, done);
    },
  });
  smtp.on('error', (error) => console.warn(`Mail inbox: ${error.message}`));
  smtp.listen(PORTS.smtp, LOOPBACK);

  createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? '/', INBOX_URL);
    const to = searchParams.get('to');
    if (pathname === '/outage') {
      outages[request.method === 'PUT' ? 'add' : 'delete'](to);
      response.end();
    } else if (pathname === '/messages') {
      response.setHeader('content-type', 'application/json');
      response.end(JSON.stringify(messages.filter((mail) => !to || mail.to.includes(to))));
    } else {
      response.setHeader('content-type', 'text/html; charset=utf-8');
      response.end(inboxPage(messages));
    }
  }).listen(PORTS.inbox, LOOPBACK);
}
