import { idSchema } from '@daybyday/core';
import {
  applyDecorators,
  Body,
  Controller,
  Get,
  Header,
  HttpCode,
  ParseFilePipe,
  Post,
  Query,
  Res,
  StreamableFile,
  UploadedFile,
  UseGuards,
  UseInterceptors,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiBody, ApiConsumes, ApiOperation } from '@nestjs/swagger';
import type { Response } from 'express';
import { z } from 'zod';
import { UserId } from '../common/user-id.decorator.ts';
import { IdParam } from '../common/id-param.decorator.ts';
import { ConcurrentUploadsGuard } from './concurrent-uploads.guard.ts';
import { decodeFileName } from './decode-file-name.ts';
import { detectMime } from './detect-mime.ts';
import { MEDIA_VARIANTS } from '../storage/media-storage.ts';
import { MediaUploadService, type UploadResponse } from './media-upload.service.ts';
import { MediaService } from './media.service.ts';
import { TripEditorGuard } from './trip-editor.guard.ts';

const uploadBodySchema = z.object({ id: idSchema });
const mediaQuerySchema = z.object({ variant: z.enum(MEDIA_VARIANTS).default('full') });

function UploadRoute(path: string, summary: string): MethodDecorator {
  return applyDecorators(
    Post(path),
    HttpCode(200),
    UseGuards(ConcurrentUploadsGuard, TripEditorGuard),
    UseInterceptors(FileInterceptor('file')),
    ApiOperation({ summary }),
    ApiConsumes('multipart/form-data'),
    ApiBody({
      schema: {
        type: 'object',
        required: ['id', 'file'],
        properties: {
          id: { type: 'string', format: 'uuid' },
          file: { type: 'string', format: 'binary' },
        },
      },
    }),
  );
}

@Controller('trips/:id')
export class MediaController {
  constructor(
    private readonly mediaService: MediaService,
    private readonly uploadService: MediaUploadService,
  ) {}

  @UploadRoute('photos', 'Store a photo, without its metadata, and its thumbnail')
  uploadPhoto(
    @UserId() userId: string,
    @IdParam('id') tripId: string,
    @Body({ schema: uploadBodySchema }) { id }: z.infer<typeof uploadBodySchema>,
    @UploadedFile(new ParseFilePipe()) file: Express.Multer.File,
  ): Promise<UploadResponse> {
    return this.uploadService.storePhoto({ tripId, userId, id, bytes: file.buffer });
  }

  @UploadRoute('attachments', 'Store a ticket or a file for the guide to read')
  uploadAttachment(
    @UserId() userId: string,
    @IdParam('id') tripId: string,
    @Body({ schema: uploadBodySchema }) { id }: z.infer<typeof uploadBodySchema>,
    @UploadedFile(new ParseFilePipe()) file: Express.Multer.File,
  ): Promise<UploadResponse> {
    const upload = { tripId, userId, id, bytes: file.buffer };
    return this.uploadService.storeAttachment(upload, decodeFileName(file.originalname));
  }

  @Get('media/:mediaId')
  @Header('Cache-Control', 'private, no-store')
  @Header('Content-Security-Policy', "default-src 'none'; sandbox")
  @ApiOperation({ summary: 'Download a photo, a ticket or an attachment of the user' })
  async downloadMedia(
    @UserId() userId: string,
    @IdParam('id') tripId: string,
    @IdParam('mediaId') mediaId: string,
    @Query({ schema: mediaQuerySchema }) { variant }: z.infer<typeof mediaQuerySchema>,
    @Res({ passthrough: true }) response: Response,
  ): Promise<StreamableFile> {
    const { bytes, fileName } = await this.mediaService.readMedia(tripId, userId, mediaId, variant);
    response.attachment(fileName);
    // An op can overwrite a record's `mime`, so the response's type comes from the bytes.
    response.setHeader('Content-Type', await detectMime(bytes));
    return new StreamableFile(bytes);
  }
}
