import { Inject, Injectable } from '@nestjs/common';
import { and, eq, not } from 'drizzle-orm';
import { ApiException } from '../../common/api-exception.ts';
import { formatCode, generateCode } from '../../common/emailed-code.ts';
import { computeExpiry, isExpired } from '../../common/expiry.ts';
import { computeKeyedHash } from '../../common/keyed-hash.ts';
import { APP_CONFIG, type AppConfig } from '../../config/app-config.ts';
import { DatabaseService, type Transaction } from '../../database/database.service.ts';
import type { Block, TextDocument } from '../../html/render-document.ts';
import { MailService } from '../../mail/mail.service.ts';
import { EMAIL_CODE_RECIPIENT_LIMIT, EMAIL_CODE_SENDER_LIMIT } from '../../rate-limits/limits.ts';
import { RateLimitsService } from '../../rate-limits/rate-limits.service.ts';
import type { UserRow } from '../../users/user-queries.ts';
import { DisownEmailService } from './disown-email.service.ts';
import { emailCodes } from './email-codes.table.ts';

const EMAIL_CODE_LENGTH = 6;
const EMAIL_CODE_TTL_HOURS = 24;

/** `disownUrl` is null for an address that the account does not use yet. */
function buildConfirmationMail(code: string, disownUrl: string | null): TextDocument {
  const closingBlocks: Block[] = disownUrl
    ? [
        { kind: 'paragraph', text: "If you didn't sign up, someone mistyped their address." },
        { kind: 'link', text: "This wasn't me", url: disownUrl },
      ]
    : [{ kind: 'paragraph', text: "If you didn't ask for it, ignore this email." }];
  return {
    title: 'Confirm your address for Day By Day Trip',
    blocks: [
      {
        kind: 'paragraph',
        text: `Enter this code in the app within ${EMAIL_CODE_TTL_HOURS} hours:`,
      },
      { kind: 'code', text: formatCode(code) },
      ...closingBlocks,
    ],
  };
}

/** The codes that show that a user reads an address, at sign-up and at a change of address. */
@Injectable()
export class EmailCodesService {
  constructor(
    @Inject(APP_CONFIG) private readonly config: AppConfig,
    private readonly database: DatabaseService,
    private readonly disownEmail: DisownEmailService,
    private readonly mail: MailService,
    private readonly rateLimits: RateLimitsService,
  ) {}

  /** Earlier codes stay valid, each for the address that received it. */
  async sendCode(user: UserRow, email: string): Promise<void> {
    const status = email === user.email ? user.emailStatus : undefined;
    if (status === 'disowned') {
      throw new ApiException('email_disowned', 'The holder of email has disowned this account');
    }
    await this.rateLimits.consumeAttempt(EMAIL_CODE_RECIPIENT_LIMIT, email);
    await this.rateLimits.consumeAttempt(EMAIL_CODE_SENDER_LIMIT, user.id);
    const { orm } = this.database;
    const code = generateCode(EMAIL_CODE_LENGTH);
    await orm.delete(emailCodes).where(isExpired(emailCodes.expiresAt));
    await orm.insert(emailCodes).values({
      userId: user.id,
      email,
      codeHash: this.hashCode(code),
      expiresAt: computeExpiry(EMAIL_CODE_TTL_HOURS * 60, 'minutes'),
    });
    const disownUrl = status === 'unconfirmed' ? this.disownEmail.buildUrl(user) : null;
    await this.mail.sendMail(email, buildConfirmationMail(code, disownUrl));
  }

  /** Returns the address that received `code`, and deletes all of the locked user's codes. */
  async consumeCode({ orm }: Transaction, userId: string, code: string): Promise<string> {
    const isOwnCode = eq(emailCodes.userId, userId);
    const [match] = await orm
      .select({ email: emailCodes.email })
      .from(emailCodes)
      .where(
        and(
          isOwnCode,
          eq(emailCodes.codeHash, this.hashCode(code)),
          not(isExpired(emailCodes.expiresAt)),
        ),
      );
    if (!match) {
      throw new ApiException('invalid_code', 'code is unknown, expired or already used');
    }
    await orm.delete(emailCodes).where(isOwnCode);
    return match.email;
  }

  private hashCode(code: string): string {
    return computeKeyedHash(this.config.JWT_SECRET, 'email-code', code);
  }
}
