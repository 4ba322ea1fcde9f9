import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { getSchemaVersion } from './check-schema-version.ts';

/** Binds the schema version of the app that sent the request. */
export const SchemaVersion = createParamDecorator(
  (_data: unknown, context: ExecutionContext): number =>
    getSchemaVersion(context.switchToHttp().getRequest()),
);
