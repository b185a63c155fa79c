import { parseArgs } from 'node:util';
import { z } from 'zod';
import { issueOfferCodes } from '../billing/issue-offer-codes.js';
import { databaseEnvironmentSchema, readEnvironment } from '../config/environment.js';
import { runWithConnection } from '../database/connection.js';
import { formatIssues } from '../errors/format-issues.js';
import { runCommand } from './run-command.js';

const optionsSchema = z.object({
  count: z.coerce.number().int().min(1).max(10_000).default(1),
  days: z.coerce.number().int().min(1).max(36_500).default(365),
});

await runCommand(async () => {
  const { values } = parseArgs({
    options: { count: { type: 'string' }, days: { type: 'string' } },
  });
  const { data: options, error } = optionsSchema.safeParse(values);
  if (error) throw new Error(`Invalid options. ${formatIssues(error.issues)}`);

  const codes = await runWithConnection(
    readEnvironment(databaseEnvironmentSchema).DATABASE_URL,
    (executor) => issueOfferCodes(executor, options.count, options.days),
  );
  console.log(codes.join('\n'));
});
