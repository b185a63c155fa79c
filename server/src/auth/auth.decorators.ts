import {
  createParamDecorator,
  type ExecutionContext,
  SetMetadata,
  applyDecorators,
} from '@nestjs/common';
import { ApiSecurity } from '@nestjs/swagger';
import type { Request } from 'express';

export const IS_PUBLIC_KEY = 'isPublic';

export interface Identity {
  accountId: string;
  sessionId: string;
}

export interface AuthenticatedRequest extends Request {
  identity: Identity;
}

/** Exempts a route from the bearer token that every other route requires. */
export function Public(): MethodDecorator {
  return applyDecorators(SetMetadata(IS_PUBLIC_KEY, true), ApiSecurity({}));
}

export const CurrentIdentity = createParamDecorator(
  (_data: unknown, context: ExecutionContext): Identity =>
    context.switchToHttp().getRequest<AuthenticatedRequest>().identity,
);
