import { Body, Controller, HttpCode, HttpStatus, Ip, Post } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { ApiErrors } from '../errors/api-errors.decorator.js';
import { CurrentIdentity, type Identity, Public } from './auth.decorators.js';
import {
  type CodeRequest,
  codeRequestSchema,
  type Session,
  sessionSchema,
  type VerifyRequest,
  verifyRequestSchema,
} from './auth.schema.js';
import { SessionService } from './session.service.js';
import { SignInService } from './sign-in.service.js';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly signInService: SignInService,
    private readonly sessionService: SessionService,
  ) {}

  @Post('code')
  @Public()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({ description: 'Sent. The same for known and unknown addresses.' })
  @ApiErrors('invalid_request', 'rate_limited', 'mail_unavailable')
  requestCode(
    @Body({ schema: codeRequestSchema }) body: CodeRequest,
    @Ip() clientAddress: string,
  ): Promise<void> {
    return this.signInService.sendCode(body.email, clientAddress);
  }

  @Post('verify')
  @Public()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: sessionSchema })
  @ApiErrors('invalid_request', 'wrong_code', 'expired_code', 'too_many_tries', 'rate_limited')
  verifyCode(
    @Body({ schema: verifyRequestSchema }) body: VerifyRequest,
    @Ip() clientAddress: string,
  ): Promise<Session> {
    return this.signInService.verifyCode(body, clientAddress);
  }

  @Post('refresh')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: sessionSchema })
  @ApiErrors('unauthorized', 'rate_limited')
  refreshSession(@CurrentIdentity() identity: Identity): Promise<Session> {
    return this.sessionService.refreshSession(identity);
  }

  @Post('sign-out')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({ description: 'The session is revoked and its sockets are closed.' })
  @ApiErrors('unauthorized')
  signOut(@CurrentIdentity() identity: Identity): Promise<void> {
    return this.sessionService.revokeSession(identity);
  }
}
