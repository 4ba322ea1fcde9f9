import { Controller, Get, Inject } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { Public } from '../common/public.decorator.ts';
import { APP_CONFIG, type AppConfig } from '../config/app-config.ts';
import { renderHtml } from '../html/render-document.ts';
import { buildContactPage } from './contact-page.ts';
import { buildPrivacyPolicy } from './privacy-policy.ts';

@Controller()
export class PrivacyController {
  constructor(@Inject(APP_CONFIG) private readonly config: AppConfig) {}

  @Public()
  @Get('privacy')
  @ApiOperation({ summary: 'Show the privacy policy' })
  showPrivacyPolicy(): string {
    return renderHtml(buildPrivacyPolicy(this.config));
  }

  @Public()
  @Get('contact')
  @ApiOperation({ summary: "Show the web page with the operator's contact" })
  showContactPage(): string {
    return renderHtml(buildContactPage(this.config));
  }
}
