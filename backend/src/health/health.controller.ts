import { Controller, Get } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { Public } from '../common/public.decorator.ts';
import { DatabaseService } from '../database/database.service.ts';
import { MediaStorage } from '../storage/media-storage.ts';

@Public()
@Controller('health')
export class HealthController {
  constructor(
    private readonly database: DatabaseService,
    private readonly mediaStorage: MediaStorage,
  ) {}

  @Get()
  @ApiOperation({
    summary: 'Readiness: 200 while the database and the media directory are there, else 503',
  })
  async checkReadiness(): Promise<{ status: 'ok' }> {
    await Promise.all([this.database.pool.query('SELECT 1'), this.mediaStorage.assertAvailable()]);
    return { status: 'ok' };
  }
}
