import {
  Body,
  Controller,
  Get,
  Param,
  Post,
  StreamableFile,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiConsumes, ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import { CurrentIdentity, type Identity } from '../auth/auth.decorators.js';
import { ApiErrors } from '../errors/api-errors.decorator.js';
import {
  assetIdSchema,
  MAX_MEDIA_BYTE_COUNT,
  MEDIA_CONTENT_TYPES,
  type UploadReply,
  uploadReplySchema,
  type UploadRequest,
  uploadRequestSchema,
} from './media.schema.js';
import { MediaService } from './media.service.js';

const MULTIPART_LIMITS = { fileSize: MAX_MEDIA_BYTE_COUNT, files: 1, fields: 10, fieldSize: 1024 };

@Controller('media')
export class MediaController {
  constructor(private readonly mediaService: MediaService) {}

  @Post()
  @UseInterceptors(FileInterceptor('file', { limits: MULTIPART_LIMITS }))
  @ApiConsumes('multipart/form-data')
  @ApiCreatedResponse({ standardSchema: uploadReplySchema })
  @ApiErrors(
    'invalid_request',
    'unauthorized',
    'payload_too_large',
    'storage_limit_exceeded',
    'unsupported_media_type',
    'storage_full',
  )
  uploadMedia(
    @CurrentIdentity() identity: Identity,
    @Body({ schema: uploadRequestSchema }) body: UploadRequest,
    @UploadedFile() file?: Express.Multer.File,
  ): Promise<UploadReply> {
    return this.mediaService.storeAsset(identity.accountId, file?.buffer, body.remoteAssetId);
  }

  @Get(':id')
  @ApiOkResponse({
    content: Object.fromEntries(
      MEDIA_CONTENT_TYPES.map((type) => [type, { schema: { type: 'string', format: 'binary' } }]),
    ),
  })
  @ApiErrors('invalid_request', 'unauthorized', 'not_found')
  downloadMedia(
    @CurrentIdentity() identity: Identity,
    @Param('id', { schema: assetIdSchema }) id: string,
  ): Promise<StreamableFile> {
    return this.mediaService.openAsset(identity.accountId, id);
  }
}
