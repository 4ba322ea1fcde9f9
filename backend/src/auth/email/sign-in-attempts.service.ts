import { Inject, Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { computeKeyedHash } from '../../common/keyed-hash.ts';
import { APP_CONFIG, type AppConfig } from '../../config/app-config.ts';
import { DatabaseService, type Transaction } from '../../database/database.service.ts';
import { getClientNetwork } from '../../rate-limits/client-network.ts';
import { SIGN_IN_LIMIT, UNKNOWN_DEVICE_LIMIT } from '../../rate-limits/limits.ts';
import { RateLimitsService, type RateLimit } from '../../rate-limits/rate-limits.service.ts';
import { users } from '../../users/users.table.ts';
import { knownDevices } from './known-devices.table.ts';

interface SignInAttempt {
  email: string;
  ipAddress: string;
  deviceId: string | undefined;
}

/** Bounds password guesses, and counts a stranger's apart from those of the owner's phones. */
@Injectable()
export class SignInAttemptsService {
  constructor(
    @Inject(APP_CONFIG) private readonly config: AppConfig,
    private readonly database: DatabaseService,
    private readonly rateLimits: RateLimitsService,
  ) {}

  /** Throws 429 at the first exhausted limit, so a refused attempt does not count against the next. */
  async consumeAttempt(attempt: SignInAttempt): Promise<void> {
    for (const [limit, subject] of await this.listCounters(attempt)) {
      await this.rateLimits.consumeAttempt(limit, subject);
    }
  }

  async clearAttempts(attempt: SignInAttempt): Promise<void> {
    for (const [limit, subject] of await this.listCounters(attempt)) {
      await this.rateLimits.clearAttempts(limit, subject);
    }
  }

  async addKnownDevice({ orm }: Transaction, userId: string, deviceId?: string): Promise<void> {
    if (deviceId) {
      const deviceHash = this.hashDeviceId(deviceId);
      await orm.insert(knownDevices).values({ userId, deviceHash }).onConflictDoNothing();
    }
  }

  /** False for an account without known devices: only version 1 apps, which send no id, have used it. */
  async isUnknownDevice({ orm }: Transaction, userId: string, deviceId = ''): Promise<boolean> {
    const devices = await orm.select().from(knownDevices).where(eq(knownDevices.userId, userId));
    const deviceHash = this.hashDeviceId(deviceId);
    return devices.length > 0 && devices.every((device) => device.deviceHash !== deviceHash);
  }

  async deleteKnownDevices({ orm }: Transaction, userId: string): Promise<void> {
    await orm.delete(knownDevices).where(eq(knownDevices.userId, userId));
  }

  private async listCounters({
    email,
    ipAddress,
    deviceId,
  }: SignInAttempt): Promise<[limit: RateLimit, subject: string][]> {
    if (deviceId && (await this.isKnownDevice(email, deviceId))) {
      return [[SIGN_IN_LIMIT, `${email} known-devices`]];
    }
    return [
      [SIGN_IN_LIMIT, `${email} ${getClientNetwork(ipAddress)}`],
      [UNKNOWN_DEVICE_LIMIT, email],
    ];
  }

  private async isKnownDevice(email: string, deviceId: string): Promise<boolean> {
    const rows = await this.database.orm
      .select({ userId: users.id })
      .from(users)
      .innerJoin(knownDevices, eq(knownDevices.userId, users.id))
      .where(
        and(
          eq(users.provider, 'email'),
          eq(users.subject, email),
          eq(knownDevices.deviceHash, this.hashDeviceId(deviceId)),
        ),
      );
    return rows.length > 0;
  }

  private hashDeviceId(deviceId: string): string {
    return computeKeyedHash(this.config.JWT_SECRET, 'device-id', deviceId);
  }
}
