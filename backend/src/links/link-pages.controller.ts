import { Controller, Get, Header, HttpStatus, Param, Res } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import type { Response } from 'express';
import { Public } from '../common/public.decorator.ts';
import { renderHtml } from '../html/render-document.ts';
import { buildInviteLinkPage, EXPIRED_INVITE_PAGE, UNKNOWN_LINK_PAGE } from './link-documents.ts';
import { LinksService } from './links.service.ts';

function sendUnknownLinkPage(response: Response): void {
  response.status(HttpStatus.NOT_FOUND).send(renderHtml(UNKNOWN_LINK_PAGE));
}

/** Serves the URLs of links. The token in the path is the only credential. */
@Controller()
export class LinkPagesController {
  constructor(private readonly links: LinksService) {}

  @Public()
  @Get('join/:token')
  @Header('X-Robots-Tag', 'noindex')
  @ApiOperation({ summary: 'Show the web page that opens an invite link in the app' })
  async showInvitePage(@Param('token') token: string, @Res() response: Response): Promise<void> {
    const trip = await this.links.findLinkedTrip('invite', token);
    if (!trip) {
      sendUnknownLinkPage(response);
    } else if (trip.link.isExpired) {
      response.status(HttpStatus.GONE).send(renderHtml(EXPIRED_INVITE_PAGE));
    } else {
      response.send(renderHtml(buildInviteLinkPage(trip, token)));
    }
  }
}
