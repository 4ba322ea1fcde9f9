import { Module } from '@nestjs/common';
import { MediaStorage } from './media-storage.ts';

/** Separate from `MediaModule`, which imports `TripsModule`, so that `TripsModule` can import it. */
@Module({ providers: [MediaStorage], exports: [MediaStorage] })
export class MediaStorageModule {}
