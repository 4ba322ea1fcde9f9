import { Module, type DynamicModule } from '@nestjs/common';
import { AuthModule } from './auth/auth.module.ts';
import { BOOKING_READER } from './booking-import/booking-reader.ts';
import { ClimateModule } from './climate/climate.module.ts';
import { APP_CONFIG, type AppConfig } from './config/app-config.ts';
import { DatabaseModule } from './database/database.module.ts';
import { DestinationsModule } from './destinations/destinations.module.ts';
import { GUIDE_MODEL, type GuideModel } from './guide/guide-model.ts';
import { GuideModule } from './guide/guide.module.ts';
import { HealthModule } from './health/health.module.ts';
import { LinksModule } from './links/links.module.ts';
import { MediaModule } from './media/media.module.ts';
import { MembersModule } from './members/members.module.ts';
import { PlaceImportsModule } from './place-imports/place-imports.module.ts';
import { PlacesModule } from './places/places.module.ts';
import { PrivacyModule } from './privacy/privacy.module.ts';
import { PUSH_GATEWAY, type PushGateway } from './push/push-gateway.ts';
import { RecoveryModule } from './recovery/recovery.module.ts';
import { ReportsModule } from './reports/reports.module.ts';
import { SyncModule } from './sync/sync.module.ts';
import { TripsModule } from './trips/trips.module.ts';
import { AccountModule } from './account/account.module.ts';

/** The dependencies that an entry point chooses. */
export interface Adapters {
  guideModel: GuideModel;
  pushGateway: PushGateway;
}

@Module({
  imports: [
    AuthModule,
    ClimateModule,
    DatabaseModule,
    DestinationsModule,
    GuideModule,
    HealthModule,
    LinksModule,
    MediaModule,
    MembersModule,
    PlaceImportsModule,
    PlacesModule,
    PrivacyModule,
    RecoveryModule,
    ReportsModule,
    SyncModule,
    TripsModule,
    AccountModule,
  ],
})
export class AppModule {
  static forRoot(config: AppConfig, adapters: Adapters): DynamicModule {
    const providers = [
      { provide: APP_CONFIG, useValue: config },
      { provide: BOOKING_READER, useValue: adapters.guideModel },
      { provide: GUIDE_MODEL, useValue: adapters.guideModel },
      { provide: PUSH_GATEWAY, useValue: adapters.pushGateway },
    ];
    return { module: AppModule, global: true, providers, exports: providers };
  }
}
