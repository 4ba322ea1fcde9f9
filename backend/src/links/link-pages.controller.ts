import { memoizeByIdentity, type TripState } from '@daybyday/core';
import { Controller, Get, Header, HttpStatus, Param, Res } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import type { Response } from 'express';
import { Public } from '../common/public.decorator.ts';
import { renderHtml } from '../html/render-document.ts';
import { renderCalendarFeed } from './calendar-feed.ts';
import { buildInviteLinkPage, EXPIRED_INVITE_PAGE, UNKNOWN_LINK_PAGE } from './link-documents.ts';
import { LinksService } from './links.service.ts';
import { renderPlanPage } from './plan-page.ts';
import { buildPublicPlan } from './public-plan.ts';

// A cached trip keeps its state until it is edited, so each is rendered once per edit.
const getPlanPage = memoizeByIdentity((state: TripState) =>
  Buffer.from(renderPlanPage(buildPublicPlan(state))),
);
const getCalendarFeed = memoizeByIdentity((state: TripState) =>
  Buffer.from(renderCalendarFeed(buildPublicPlan(state), Date.now())),
);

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

  @Public()
  @Get('plan/:token')
  @Header('X-Robots-Tag', 'noindex')
  @ApiOperation({ summary: "Show a trip's days, times and places as a web page" })
  async showPlanPage(@Param('token') token: string, @Res() response: Response): Promise<void> {
    const trip = await this.links.findLinkedTrip('view', token);
    if (trip) {
      response.type('html').send(getPlanPage(trip.state));
    } else {
      sendUnknownLinkPage(response);
    }
  }

  @Public()
  @Get('calendar/:token.ics')
  @Header('X-Robots-Tag', 'noindex')
  @ApiOperation({ summary: "Get a trip's events as an iCalendar feed" })
  async sendCalendarFeed(@Param('token') token: string, @Res() response: Response): Promise<void> {
    const trip = await this.links.findLinkedTrip('calendar', token);
    if (trip) {
      response.type('ics').send(getCalendarFeed(trip.state));
    } else {
      sendUnknownLinkPage(response);
    }
  }
}
