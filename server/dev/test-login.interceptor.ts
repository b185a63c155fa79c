import type { CallHandler, ExecutionContext, NestInterceptor } from '@nestjs/common';
import type { Request } from 'express';
import { from, lastValueFrom, type Observable } from 'rxjs';
import { AuthController } from '../src/auth/auth.controller.js';
import { type Session, verifyRequestSchema } from '../src/auth/auth.schema.js';
import type { SignInService } from '../src/auth/sign-in.service.js';
import type { DemoSeeder } from './demo/demo-seeder.js';
import { isDemoLogin, isTestLogin, TEST_LOGIN_CODE } from './test-logins.js';

/**
 * After a test login signs in, seeds its demo collection and stores its code again. Sign-ins of one
 * address run one at a time, so two devices can share the code and the collection is seeded once.
 */
export class TestLoginInterceptor implements NestInterceptor<Session> {
  private readonly lastSignInByEmail = new Map<string, Promise<unknown>>();

  constructor(
    private readonly signInService: SignInService,
    private readonly demoSeeder: DemoSeeder,
  ) {}

  intercept(context: ExecutionContext, next: CallHandler<Session>): Observable<Session> {
    if (context.getHandler() !== AuthController.prototype.verifyCode) return next.handle();
    const { body } = context.switchToHttp().getRequest<Request>();
    const email = verifyRequestSchema.safeParse(body).data?.email;
    if (!email || !isTestLogin(email)) return next.handle();

    const signIn = Promise.allSettled([this.lastSignInByEmail.get(email)]).then(() =>
      this.completeSignIn(email, next),
    );
    this.lastSignInByEmail.set(email, signIn);
    return from(signIn);
  }

  private async completeSignIn(email: string, next: CallHandler<Session>): Promise<Session> {
    const session = await lastValueFrom(next.handle());
    await this.signInService.storeCode(email, TEST_LOGIN_CODE);
    if (isDemoLogin(email)) await this.demoSeeder.seedEmptyAccount(session.accountId);
    return session;
  }
}
