import { Module } from '@nestjs/common';
import { AccessJournalModule } from '../access-journal/access-journal.module.ts';
import { BackgroundModule } from '../background/background.module.ts';
import { LinksModule } from '../links/links.module.ts';
import { MailModule } from '../mail/mail.module.ts';
import { RateLimitsModule } from '../rate-limits/rate-limits.module.ts';
import { TripsModule } from '../trips/trips.module.ts';
import { InviteCodeStore } from './invite-code-store.ts';
import { InviteRedemptionController } from './invite-redemption.controller.ts';
import { InviteRedemptionService } from './invite-redemption.service.ts';
import { InvitesService } from './invites.service.ts';
import { MembersController } from './members.controller.ts';
import { MembersService } from './members.service.ts';

@Module({
  imports: [
    AccessJournalModule,
    BackgroundModule,
    LinksModule,
    MailModule,
    RateLimitsModule,
    TripsModule,
  ],
  controllers: [InviteRedemptionController, MembersController],
  providers: [InviteCodeStore, InviteRedemptionService, InvitesService, MembersService],
})
export class MembersModule {}
