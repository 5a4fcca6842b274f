import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const encodeAttachment = ({ filename, contentType, content }) => ({
  filename,
  contentType,
  base64: content.toString('base64'),
});

/** An SMTP server that keeps what it receives, oldest first, in `messages`. */
export async function startMailSink() {
  const messages = [];
  let server;

  async function keep(stream) {
    const { messageId, to, subject, text, html, date, attachments } = await simpleParser(stream);
    messages.push({
      messageId,
      to: to.text,
      subject,
      text,
      html,
      sentAt: date,
      attachments: attachments.map(encodeAttachment),
    });
  }

  async function open(port) {
    server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onData: (stream, _session, done) => keep(stream).then(() => done(), done),
    });
    // A sender that dies mid-message is no reason to stop.
    server.on('error', () => {});
    const listener = server.listen(port, '127.0.0.1');
    await once(listener, 'listening');
    return listener.address().port;
  }

  const port = await open(0);
  return {
    url: `smtp://127.0.0.1:${port}`,
    messages,
    close: () => new Promise((resolve) => server.close(resolve)),
    reopen: () => open(port),
  };
}
