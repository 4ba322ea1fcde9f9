import { Controller, Get, Header, HttpCode, Post, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { z } from 'zod';
import { Public } from '../../common/public.decorator.ts';
import { renderHtml, type TextDocument } from '../../html/render-document.ts';
import { DisownEmailService, type TokenStatus } from './disown-email.service.ts';

const tokenQuerySchema = z.object({ token: z.string().default('') });
type TokenQuery = z.infer<typeof tokenQuerySchema>;

const PAGES: Record<NonNullable<TokenStatus> | 'invalid', TextDocument> = {
  unconfirmed: {
    title: "Didn't sign up?",
    blocks: [
      {
        kind: 'paragraph',
        text: "Someone made an account with your email address, probably by a typing mistake. Remove it, and we'll stop sending you that account's emails and password resets.",
      },
      { kind: 'submit', text: 'Remove my address' },
    ],
  },
  disowned: {
    title: 'Your address was removed',
    blocks: [
      {
        kind: 'paragraph',
        text: "You'll get no more emails about that account. You can still use your address for an account of your own.",
      },
    ],
  },
  confirmed: {
    title: 'This address is already confirmed',
    blocks: [
      {
        kind: 'paragraph',
        text: "Someone entered a code that was sent to it. If that wasn't you, change your mailbox's password, then choose “Forgot password?” in the app.",
      },
    ],
  },
  invalid: {
    title: 'This link no longer works',
    blocks: [
      {
        kind: 'paragraph',
        text: 'Either the account no longer uses your address, or part of the link is missing. If you copied it, open it from the email instead.',
      },
    ],
  },
};

@Public()
@Controller('disown-email')
export class DisownEmailController {
  constructor(private readonly disownEmail: DisownEmailService) {}

  /** Changes nothing, because mail scanners open links. */
  @Get()
  @Header('X-Robots-Tag', 'noindex')
  @ApiOperation({ summary: "Show the web page behind a confirmation email's “This wasn't me”" })
  async showPage(@Query({ schema: tokenQuerySchema }) { token }: TokenQuery): Promise<string> {
    return renderHtml(PAGES[(await this.disownEmail.getStatus(token)) ?? 'invalid']);
  }

  @Post()
  @HttpCode(200)
  @Header('X-Robots-Tag', 'noindex')
  @ApiOperation({ summary: "Stop an account's mail and resets to its unconfirmed address" })
  async disownAddress(@Query({ schema: tokenQuerySchema }) query: TokenQuery): Promise<string> {
    await this.disownEmail.disownAddress(query.token);
    return this.showPage(query);
  }
}
