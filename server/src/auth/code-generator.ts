import { randomInt } from 'node:crypto';

export abstract class CodeGenerator {
  /** Returns the six digits to send to `email`. */
  abstract generateCode(email: string): string;
}

export class RandomCodeGenerator implements CodeGenerator {
  generateCode(): string {
    return randomInt(1_000_000).toString().padStart(6, '0');
  }
}
