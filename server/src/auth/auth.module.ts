import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccountModule } from '../accounts/account.module.js';
import { RateLimitModule } from '../rate-limits/rate-limit.module.js';
import { AuthController } from './auth.controller.js';
import { AuthGuard } from './auth.guard.js';
import { SessionRepository } from './session.repository.js';
import { SessionService } from './session.service.js';
import { SignInCodeRepository } from './sign-in-code.repository.js';
import { SignInService } from './sign-in.service.js';

@Module({
  imports: [AccountModule, RateLimitModule],
  controllers: [AuthController],
  providers: [
    SignInService,
    SignInCodeRepository,
    SessionService,
    SessionRepository,
    { provide: APP_GUARD, useClass: AuthGuard },
  ],
  exports: [SignInService, SessionService],
})
export class AuthModule {}
