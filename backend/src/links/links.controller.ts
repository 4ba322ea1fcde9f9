import {
  linkRequestSchema,
  type LinkListResponse,
  type LinkRequest,
  type TripLink,
} from '@daybyday/core';
import { Body, Controller, Delete, Get, HttpCode, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { IdParam } from '../common/id-param.decorator.ts';
import { UserId } from '../common/user-id.decorator.ts';
import { LinksService } from './links.service.ts';

@Controller('trips/:id/links')
export class LinksController {
  constructor(private readonly links: LinksService) {}

  @Post()
  @HttpCode(200)
  @ApiOperation({ summary: 'Create an invite link, a web page of the plan or a calendar feed' })
  createLink(
    @UserId() userId: string,
    @IdParam('id') tripId: string,
    @Body({ schema: linkRequestSchema }) request: LinkRequest,
  ): Promise<TripLink> {
    return this.links.createLink(userId, tripId, request);
  }

  @Get()
  @ApiOperation({ summary: 'List the links that the caller may revoke' })
  listLinks(@UserId() userId: string, @IdParam('id') tripId: string): Promise<LinkListResponse> {
    return this.links.listLinks(userId, tripId);
  }

  @Delete(':linkId')
  @HttpCode(204)
  @ApiOperation({ summary: 'Revoke a link' })
  revokeLink(
    @UserId() userId: string,
    @IdParam('id') tripId: string,
    @IdParam('linkId') linkId: string,
  ): Promise<void> {
    return this.links.revokeLink(userId, tripId, linkId);
  }
}
