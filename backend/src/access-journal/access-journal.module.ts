import { Module } from '@nestjs/common';
import { AccessJournal } from './access-journal.ts';

@Module({ providers: [AccessJournal], exports: [AccessJournal] })
export class AccessJournalModule {}
