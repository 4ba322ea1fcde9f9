import { parseConfig } from '@daybyday/backend/config/app-config';
import { createApplication } from '@daybyday/backend/create-application';
import { prepareDatabase } from '@daybyday/backend/prepare-database';
import { createMediaDirectory } from '@daybyday/backend/storage/media-directory';
import type { INestApplication } from '@nestjs/common';
import { createDevGuideModel } from './guide/create-dev-guide-model.ts';
import { RecordingPushGateway } from './recording-push-gateway.ts';

const DEV_DEFAULTS = {
  JWT_SECRET: 'development-only-secret-never-use-in-production',
  MAIL_FROM: 'Day By Day Trip <hello@daybyday.example>',
  LOG_LEVEL: 'warn',
};

/** Starts the real application with the development stand-ins. */
export async function startDevBackend(environment: NodeJS.ProcessEnv): Promise<INestApplication> {
  const config = parseConfig({ ...DEV_DEFAULTS, ...environment });
  await prepareDatabase(config.DATABASE_URL);
  await createMediaDirectory(config.MEDIA_DIRECTORY);
  const application = await createApplication(config, {
    guideModel: createDevGuideModel(config),
    pushGateway: new RecordingPushGateway(),
  });
  await application.listen(config.PORT, config.HOST);
  return application;
}
