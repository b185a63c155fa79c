import { Controller, Delete, HttpCode, HttpStatus } from '@nestjs/common';
import { ApiNoContentResponse } from '@nestjs/swagger';
import { CurrentIdentity, type Identity } from '../auth/auth.decorators.js';
import { ApiErrors } from '../errors/api-errors.decorator.js';
import { AccountService } from './account.service.js';

@Controller('account')
export class AccountController {
  constructor(private readonly accountService: AccountService) {}

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({ description: 'Records, media and sessions are deleted.' })
  @ApiErrors('unauthorized')
  deleteAccount(@CurrentIdentity() identity: Identity): Promise<void> {
    return this.accountService.deleteAccount(identity.accountId);
  }
}
