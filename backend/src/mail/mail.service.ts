import { Inject, Injectable } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import pTimeout from 'p-timeout';
import { ApiException } from '../common/api-exception.ts';
import { LoggableError } from '../common/loggable-error.ts';
import { APP_CONFIG, type AppConfig } from '../config/app-config.ts';
import { renderHtml, renderPlainText, type TextDocument } from '../html/render-document.ts';

interface SmtpFailure extends Error {
  code?: string;
  responseCode?: number;
}

@Injectable()
export class MailService {
  private readonly transporter: Transporter;

  constructor(@Inject(APP_CONFIG) private readonly config: AppConfig) {
    this.transporter = createTransport({
      url: config.SMTP_URL,
      // Never send a password over an unencrypted connection.
      requireTLS: new URL(config.SMTP_URL).password !== '',
      dnsTimeout: config.SMTP_TIMEOUT_MS,
      connectionTimeout: config.SMTP_TIMEOUT_MS,
      greetingTimeout: config.SMTP_TIMEOUT_MS,
      socketTimeout: config.SMTP_TIMEOUT_MS,
    });
  }

  /** Sends `document` as text and HTML. Throws 502 unless the SMTP server accepts it in time. */
  async sendMail(recipient: string, document: TextDocument): Promise<void> {
    try {
      const delivery = this.transporter.sendMail({
        from: this.config.MAIL_FROM,
        to: { name: '', address: recipient },
        subject: document.title,
        text: renderPlainText(document),
        html: renderHtml(document),
      });
      // nodemailer's timeouts each cover one step of the exchange. This one covers all of them.
      await pTimeout(delivery, { milliseconds: this.config.SMTP_TIMEOUT_MS });
    } catch (error) {
      // The cause is logged, and the original message can quote the recipient.
      const { name, code = name, responseCode } = error as SmtpFailure;
      const cause = new LoggableError(
        `SMTP error code ${code}, responseCode ${responseCode ?? 'none'}`,
      );
      throw new ApiException('mail_failed', 'The mail server did not accept the message', cause);
    }
  }
}
