import type { User } from '@daybyday/core';
import { Injectable } from '@nestjs/common';
import { DatabaseService } from '../database/database.service.ts';
import { getUser, serializeUser } from './user-queries.ts';

@Injectable()
export class UsersService {
  constructor(private readonly database: DatabaseService) {}

  async getProfile(userId: string): Promise<User> {
    return serializeUser(await getUser(this.database.orm, userId));
  }
}
