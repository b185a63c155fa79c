import { Injectable } from '@nestjs/common';
import { AccountRepository } from '../accounts/account.repository.js';
import { DatabaseService } from '../database/database.service.js';
import { ApiError } from '../errors/api.error.js';
import { type Mail, Mailer } from '../mail/mailer.js';
import { RateLimitService } from '../rate-limits/rate-limit.service.js';
import { MINUTE_MS } from '../utils/duration.js';
import { hashText } from '../utils/hash.js';
import type { Session, VerifyRequest } from './auth.schema.js';
import { CodeGenerator } from './code-generator.js';
import { SessionService } from './session.service.js';
import { type SignInCode, SignInCodeRepository } from './sign-in-code.repository.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_TRY_COUNT = 5;
const EMAIL_RATE_LIMITS = ['codePerEmail', 'dailyCodePerEmail'] as const;

function hashCode(email: string, code: string): string {
  return hashText(`${email}:${code}`);
}

function createCodeMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: `${code} is your Scutebook code`,
    text: [
      `Your Scutebook sign-in code is ${code}.`,
      `It works once and expires in ${CODE_LIFETIME_MINUTES} minutes.`,
      "If you didn't ask for it, you can ignore this email.",
    ].join('\n\n'),
  };
}

/** Depends only on the code, never on whether the address has an account. */
function findCodeError(storedCode: SignInCode | undefined, codeHash: string): ApiError | undefined {
  if (!storedCode || storedCode.expiresAt <= new Date()) {
    return new ApiError('expired_code', 'The code has expired or was used. Request a new code.');
  }
  if (storedCode.tryCount > MAX_TRY_COUNT) {
    return new ApiError(
      'too_many_tries',
      `A code allows ${MAX_TRY_COUNT} tries. Request a new code.`,
    );
  }
  if (storedCode.codeHash !== codeHash) return new ApiError('wrong_code', 'The code is wrong.');
  return undefined;
}

@Injectable()
export class SignInService {
  constructor(
    private readonly database: DatabaseService,
    private readonly codeRepository: SignInCodeRepository,
    private readonly accountRepository: AccountRepository,
    private readonly sessionService: SessionService,
    private readonly rateLimitService: RateLimitService,
    private readonly codeGenerator: CodeGenerator,
    private readonly mailer: Mailer,
  ) {}

  async sendCode(email: string, clientAddress: string): Promise<void> {
    await this.rateLimitService.countRequest('codePerClient', clientAddress);
    for (const name of EMAIL_RATE_LIMITS) await this.rateLimitService.countRequest(name, email);

    // Sent before it is stored, so that a failed delivery leaves the previous code valid.
    const code = this.codeGenerator.generateCode(email);
    try {
      await this.mailer.sendMail(createCodeMail(email, code));
    } catch (error) {
      for (const name of EMAIL_RATE_LIMITS) await this.rateLimitService.refundRequest(name, email);
      throw new ApiError('mail_unavailable', 'The mail server did not accept the code.', {
        cause: error,
      });
    }
    await this.storeCode(email, code);
  }

  /** Replaces the previous code of `email`. */
  storeCode(email: string, code: string): Promise<void> {
    return this.codeRepository.replaceCode(this.database.executor, {
      emailHash: hashText(email),
      codeHash: hashCode(email, code),
      tryCount: 0,
      expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * MINUTE_MS),
    });
  }

  async verifyCode({ email, code }: VerifyRequest, clientAddress: string): Promise<Session> {
    await this.rateLimitService.countRequest('verifyPerClient', clientAddress);

    const result = await this.database.runTransaction(async (transaction) => {
      const storedCode = await this.codeRepository.countTry(transaction, hashText(email));
      const error = findCodeError(storedCode, hashCode(email, code));
      // Throwing here would roll back the counted try.
      if (error) return error;

      await this.codeRepository.deleteCode(transaction, hashText(email));
      const accountId = await this.accountRepository.findOrCreateAccount(transaction, email);
      return this.sessionService.createSession(transaction, accountId);
    });
    if (result instanceof ApiError) throw result;
    return result;
  }

  deleteExpiredCodes(now: Date): Promise<void> {
    return this.codeRepository.deleteExpiredCodes(this.database.executor, now);
  }
}
