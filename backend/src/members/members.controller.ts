import {
  inviteSchema,
  ownershipTransferSchema,
  roleChangeSchema,
  type InviteRequest,
  type OwnershipTransferRequest,
  type RoleChangeRequest,
  type TripMember,
} from '@daybyday/core';
import { Body, Controller, Delete, HttpCode, Patch, Post, Put, UseGuards } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { UserId } from '../common/user-id.decorator.ts';
import { IdParam } from '../common/id-param.decorator.ts';
import { IpRateLimitGuard } from '../rate-limits/ip-rate-limit.guard.ts';
import { InvitesService } from './invites.service.ts';
import { MembersService } from './members.service.ts';

@Controller('trips/:id')
export class MembersController {
  constructor(
    private readonly invites: InvitesService,
    private readonly members: MembersService,
  ) {}

  @Post('invites')
  @HttpCode(200)
  @UseGuards(IpRateLimitGuard)
  @ApiOperation({ summary: 'Email an invite and add a pending member' })
  inviteMember(
    @UserId() userId: string,
    @IdParam('id') tripId: string,
    @Body({ schema: inviteSchema }) request: InviteRequest,
  ): Promise<TripMember> {
    return this.invites.inviteMember(userId, tripId, request);
  }

  @Post('members/:memberId/resend')
  @HttpCode(204)
  @UseGuards(IpRateLimitGuard)
  @ApiOperation({ summary: 'Email a new code to a pending member' })
  resendInvite(
    @UserId() userId: string,
    @IdParam('id') tripId: string,
    @IdParam('memberId') memberId: string,
  ): Promise<void> {
    return this.invites.resendInvite(userId, { tripId, memberId });
  }

  @Patch('members/:memberId')
  @HttpCode(204)
  @ApiOperation({ summary: "Change a companion's role" })
  changeRole(
    @UserId() userId: string,
    @IdParam('id') tripId: string,
    @IdParam('memberId') memberId: string,
    @Body({ schema: roleChangeSchema }) { role }: RoleChangeRequest,
  ): Promise<void> {
    return this.members.changeRole(userId, { tripId, memberId }, role);
  }

  @Delete('members/:memberId')
  @HttpCode(204)
  @ApiOperation({ summary: 'Revoke an invite, remove a companion or leave the trip' })
  removeMember(
    @UserId() userId: string,
    @IdParam('id') tripId: string,
    @IdParam('memberId') memberId: string,
  ): Promise<void> {
    return this.members.removeMember(userId, { tripId, memberId });
  }

  @Put('owner')
  @HttpCode(204)
  @ApiOperation({ summary: 'Make a companion the owner, and the owner an editor' })
  transferOwnership(
    @UserId() userId: string,
    @IdParam('id') tripId: string,
    @Body({ schema: ownershipTransferSchema }) { memberId }: OwnershipTransferRequest,
  ): Promise<void> {
    return this.members.transferOwnership(userId, { tripId, memberId });
  }
}
