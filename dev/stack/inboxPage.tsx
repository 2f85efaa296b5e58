import { renderToStaticMarkup } from 'react-dom/server';

export interface Mail {
  to: string[];
  subject: string;
  text: string;
  html: string;
  attachments: { filename: string; contentType: string; base64: string }[];
}

function Message({ mail, open }: { mail: Mail; open: boolean }) {
  return (
    <details open={open} style={{ borderTop: '1px solid #ddd', padding: '12px 0' }}>
      <summary>
        <b>{mail.subject}</b> to {mail.to.join(', ')}
      </summary>
      <iframe
        title={mail.subject}
        sandbox="allow-popups allow-popups-to-escape-sandbox"
        srcDoc={`<base target="_blank">${mail.html}`}
        style={{ width: '100%', height: 440, border: 0 }}
      />
      {mail.attachments.map(({ filename, contentType, base64 }) => (
        <p key={filename}>
          <a download={filename} href={`data:${contentType};base64,${base64}`}>
            {filename}
          </a>
        </p>
      ))}
    </details>
  );
}

export const inboxPage = (messages: Mail[]) =>
  renderToStaticMarkup(
    <html lang="en">
      <title>Chalkhour test inbox</title>
      <body style={{ font: '16px system-ui', maxWidth: 760, margin: '32px auto' }}>
        <h1>Test inbox</h1>
        {messages.length === 0 && <p>No mail yet. Reload after the app has sent some.</p>}
        {[...messages].reverse().map((mail, index) => (
          <Message key={index} mail={mail} open={index === 0} />
        ))}
      </body>
    </html>,
  );
