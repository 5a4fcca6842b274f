import { Dependencies, Injectable } from '@nestjs/common';
import nodemailer from 'nodemailer';
import { SETTINGS } from '../config/parts.js';
import { JobQueue } from '../queue/jobQueue.js';
import { renderMail } from './renderMail.js';

const SEND_MAIL = 'send-mail';
const SMTP_CONNECTION_COUNT = 10;
// Nodemailer's defaults reach ten minutes, which would outlast the job and block a shutdown.
const SMTP_TIMEOUTS_MS = {
  connectionTimeout: 15_000,
  greetingTimeout: 15_000,
  socketTimeout: 30_000,
};

@Injectable()
@Dependencies(SETTINGS, JobQueue)
export class Mailer {
  constructor(settings, queue) {
    this.queue = queue;
    this.hostname = new URL(settings.PUBLIC_URL).hostname;
    this.transport = nodemailer.createTransport(
      {
        url: settings.SMTP_URL,
        pool: true,
        maxConnections: SMTP_CONNECTION_COUNT,
        ...SMTP_TIMEOUTS_MS,
      },
      { from: settings.MAIL_FROM },
    );
    queue.handle(SEND_MAIL, (mail, jobId) => this.deliver({ ...mail, id: jobId }), {
      concurrency: SMTP_CONNECTION_COUNT,
    });
  }

  onApplicationShutdown() {
    this.transport.close();
  }

  /** Queues `{ to, subject, paragraphs, action?: { label, url }, footnote?, icalEvent? }`, all plain text. */
  send(tx, mail) {
    return this.sendAll(tx, [mail]);
  }

  sendAll(tx, mails) {
    return this.queue.addAll(tx, SEND_MAIL, mails);
  }

  /**
   * Sends at once and stores nothing, for a mail that holds a secret or a file. Call it from a job.
   * `id` sets the Message-ID, by which a mailbox can recognize a repeat.
   */
  deliver({ id, to, attachments, icalEvent, ...content }) {
    return this.transport.sendMail({
      messageId: id && `<${id}@${this.hostname}>`,
      to: { address: to },
      attachments,
      icalEvent,
      ...renderMail(content),
    });
  }
}
