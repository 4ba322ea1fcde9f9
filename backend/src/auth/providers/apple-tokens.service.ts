import { createHash } from 'node:crypto';
import {
  Inject,
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { eq, isNull } from 'drizzle-orm';
import { compactDecrypt, CompactEncrypt } from 'jose';
import { BackgroundTasks } from '../../background/background-tasks.ts';
import { LoggableError } from '../../common/loggable-error.ts';
import { APP_CONFIG, type AppConfig } from '../../config/app-config.ts';
import { DatabaseService, type Transaction } from '../../database/database.service.ts';
import { AppleClient } from './apple-client.ts';
import { appleTokens } from './apple-tokens.table.ts';

const REVOCATION_INTERVAL_MS = 15 * 60_000;

export interface AppleToken {
  userId: string;
  clientId: string;
  refreshToken: string;
}

/** Stores Apple's refresh tokens encrypted, and revokes those of deleted accounts. */
@Injectable()
export class AppleTokensService implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(AppleTokensService.name);
  private revocationTimer?: NodeJS.Timeout;

  constructor(
    @Inject(APP_CONFIG) private readonly config: AppConfig,
    private readonly appleClient: AppleClient,
    private readonly backgroundTasks: BackgroundTasks,
    private readonly database: DatabaseService,
  ) {}

  onApplicationBootstrap(): void {
    this.startRevocation();
    this.revocationTimer = setInterval(
      () => this.startRevocation(),
      REVOCATION_INTERVAL_MS,
    ).unref();
  }

  onModuleDestroy(): void {
    clearInterval(this.revocationTimer);
  }

  async storeToken(
    { orm }: Transaction,
    { userId, clientId, refreshToken }: AppleToken,
  ): Promise<void> {
    const encryptedToken = await new CompactEncrypt(Buffer.from(refreshToken))
      .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
      .encrypt(this.deriveEncryptionKey());
    await orm
      .insert(appleTokens)
      .values({ userId, clientId, encryptedToken })
      .onConflictDoUpdate({
        target: [appleTokens.userId, appleTokens.clientId],
        set: { encryptedToken },
      });
  }

  /** Revokes the tokens of deleted accounts in the background. */
  startRevocation(): void {
    this.backgroundTasks.startTask('Apple token revocation', () => this.revokeQueuedTokens());
  }

  /** A token stays queued until Apple confirms. Revoking twice is harmless, so this takes no lock. */
  private async revokeQueuedTokens(): Promise<void> {
    const { orm } = this.database;
    const queuedTokens = await orm.select().from(appleTokens).where(isNull(appleTokens.userId));
    for (const { id, clientId, encryptedToken } of queuedTokens) {
      try {
        const { plaintext } = await compactDecrypt(encryptedToken, this.deriveEncryptionKey());
        await this.appleClient.revokeToken(clientId, Buffer.from(plaintext).toString());
        await orm.delete(appleTokens).where(eq(appleTokens.id, id));
      } catch (error) {
        this.logger.error(`revocation of apple_tokens row ${id} failed and stays queued`, error);
      }
    }
  }

  private deriveEncryptionKey(): Buffer {
    const secret = this.config.APPLE_TOKEN_ENCRYPTION_SECRET;
    if (!secret) {
      throw new LoggableError('APPLE_TOKEN_ENCRYPTION_SECRET is not set');
    }
    return createHash('sha256').update(secret).digest();
  }
}
