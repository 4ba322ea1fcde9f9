import { Controller, Get, Inject } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { Public } from '../common/public.decorator.ts';
import { APP_CONFIG, type AppConfig } from '../config/app-config.ts';
import { renderHtml, type TextDocument } from '../html/render-document.ts';
import { getContactAddress } from '../mail/contact-address.ts';
import { DELETED_MEMBER_NAME } from './account-deletion.service.ts';

function buildDeletionPage(contactAddress: string): TextDocument {
  return {
    title: 'Delete your account',
    blocks: [
      {
        kind: 'paragraph',
        text: "Open Day By Day Trip, go to Settings, choose “Delete account” and confirm. It takes effect at once and can't be undone. To keep a copy, choose “Export with photos and tickets” first.",
      },
      { kind: 'heading', text: 'What is deleted' },
      {
        kind: 'paragraph',
        text: 'Your name, email address and sign-in, your conversations with the guide and their files, and every trip you own, with its bookings and photos. To let companions keep a trip, make one of them its owner first.',
      },
      { kind: 'heading', text: 'What stays' },
      {
        kind: 'paragraph',
        text: `Events, comments, expenses, photos and tickets that you added to other people's trips stay in those trips, under the name “${DELETED_MEMBER_NAME}”.`,
      },
      { kind: 'heading', text: 'No longer have the app?' },
      {
        kind: 'paragraph',
        text: `Sign in on any phone and follow the steps above. If you need help, write to ${contactAddress}.`,
      },
    ],
  };
}

@Controller('delete-account')
export class DeletionPageController {
  constructor(@Inject(APP_CONFIG) private readonly config: AppConfig) {}

  @Public()
  @Get()
  @ApiOperation({ summary: 'Show the web page that explains how to delete an account' })
  showDeletionPage(): string {
    return renderHtml(buildDeletionPage(getContactAddress(this.config)));
  }
}
