import type { User } from '@daybyday/core';
import { Controller, Get } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { UserId } from '../auth/user-id.decorator.ts';
import { UsersService } from './users.service.ts';

@Controller('users/me')
export class UsersController {
  constructor(private readonly usersService: UsersService) {}

  @Get()
  @ApiOperation({ summary: "Read the user's profile" })
  getProfile(@UserId() userId: string): Promise<User> {
    return this.usersService.getProfile(userId);
  }
}
