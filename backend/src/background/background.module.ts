import { Module } from '@nestjs/common';
import { BackgroundTasks } from './background-tasks.ts';

@Module({ providers: [BackgroundTasks], exports: [BackgroundTasks] })
export class BackgroundModule {}
