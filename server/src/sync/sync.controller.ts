import { Body, Controller, Get, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { CurrentIdentity, type Identity } from '../auth/auth.decorators.js';
import { ApiErrors } from '../errors/api-errors.decorator.js';
import {
  type PullQuery,
  pullQuerySchema,
  type PullReply,
  pullReplySchema,
  type PushReply,
  pushReplySchema,
  type PushRequest,
  pushRequestSchema,
} from './sync.schema.js';
import { SyncService } from './sync.service.js';

@Controller('sync')
export class SyncController {
  constructor(private readonly syncService: SyncService) {}

  @Post('push')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: pushReplySchema })
  @ApiErrors('invalid_request', 'unauthorized', 'payload_too_large', 'storage_limit_exceeded')
  pushRecords(
    @CurrentIdentity() identity: Identity,
    @Body({ schema: pushRequestSchema }) body: PushRequest,
  ): Promise<PushReply> {
    return this.syncService.pushRecords(identity.accountId, body.records);
  }

  @Get('pull')
  @ApiOkResponse({ standardSchema: pullReplySchema })
  @ApiErrors('invalid_request', 'unauthorized')
  pullRecords(
    @CurrentIdentity() identity: Identity,
    @Query({ schema: pullQuerySchema }) query: PullQuery,
  ): Promise<PullReply> {
    return this.syncService.pullRecords(identity.accountId, query);
  }
}
