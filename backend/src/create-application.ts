import 'reflect-metadata';
import { constants } from 'node:zlib';
import { MAX_SYNC_REQUEST_BYTES } from '@daybyday/core';
import { StandardSchemaValidationPipe } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { pino, type DestinationStream } from 'pino';
import { z } from 'zod';
import { AppModule, type Adapters } from './app.module.ts';
import { ApiExceptionFilter } from './common/api-exception.filter.ts';
import { ApiException } from './common/api-exception.ts';
import { assertJsonValueCount } from './common/assert-json-value-count.ts';
import { checkSchemaVersion } from './common/check-schema-version.ts';
import { createNestLogger, createRequestLogger } from './common/logging.ts';
import type { AppConfig } from './config/app-config.ts';

const MAX_JSON_BODY_BYTES = 100_000;
const MAX_REPORTED_ISSUES = 10;
/** At the default levels, compression takes most of the CPU time of a large pull. */
const FAST_COMPRESSION = {
  level: 1,
  chunkSize: 128 * 1024,
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
};

function createValidationPipe(): StandardSchemaValidationPipe {
  return new StandardSchemaValidationPipe({
    exceptionFactory: (issues) =>
      new ApiException(
        'invalid_request',
        z.prettifyError({ issues: issues.slice(0, MAX_REPORTED_ISSUES) }),
      ),
  });
}

function serveApiDocumentation(application: NestExpressApplication): void {
  const documentConfig = new DocumentBuilder()
    .setTitle('Day By Day Trip API')
    .addBearerAuth()
    .addSecurityRequirements('bearer')
    .build();
  SwaggerModule.setup('api', application, () =>
    SwaggerModule.createDocument(application, documentConfig),
  );
}

/** Builds the application without listening. Logs go to `logStream`, else to standard output. */
export async function createApplication(
  config: AppConfig,
  adapters: Adapters,
  logStream?: DestinationStream,
): Promise<NestExpressApplication> {
  const logger = pino({ level: config.LOG_LEVEL }, logStream);
  const application = await NestFactory.create<NestExpressApplication>(
    AppModule.forRoot(config, adapters),
    {
      logger: createNestLogger(logger),
      bodyParser: false,
      abortOnError: false,
    },
  );
  application.set('trust proxy', config.TRUSTED_PROXY_COUNT);
  // Versions and cursors already tell a device what changed.
  application.set('etag', false);
  application.use(createRequestLogger(logger));
  application.use(
    helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }),
  );
  if (config.CORS_ORIGINS.length > 0) {
    application.enableCors({ origin: config.CORS_ORIGINS, maxAge: 600 });
  }
  application.use(checkSchemaVersion);
  application.use(compression(FAST_COMPRESSION));
  application.use(
    '/sync',
    express.json({
      limit: MAX_SYNC_REQUEST_BYTES,
      verify: (_request, _response, body) => assertJsonValueCount(body),
    }),
  );
  application.use(express.json({ limit: MAX_JSON_BODY_BYTES }));
  application.useGlobalPipes(createValidationPipe());
  application.useGlobalFilters(new ApiExceptionFilter(logger));
  serveApiDocumentation(application);
  return application;
}
