// Usage: node dist/server/operator.js COMMAND ARGUMENT...
import { z } from 'zod';

import { emailSchema } from '@/shared/api/auth';

import { grantVip } from './accounts/subscription';
import { parseConfig } from './config';
import { closeContext, createContext, type ServerContext } from './context';
import { disableModerator, saveModerator } from './moderation/moderators';
import { generateToken } from './security/secrets';

interface Command {
  usage: string;
  /** Returns the line to print. A ZodError prints the usage instead. */
  run(context: ServerContext, commandArguments: string[]): Promise<string>;
}

const COMMANDS: Record<string, Command> = {
  'grant-vip': {
    usage: 'grant-vip EMAIL DAY_COUNT   Grants VIP for 0 to 3650 days; 0 ends a grant',
    async run(context, commandArguments) {
      const [email, dayCount] = z
        .tuple([emailSchema, z.coerce.number().int().min(0).max(3650)])
        .parse(commandArguments);
      return `Granted VIP to ${email} until ${(await grantVip(context, email, dayCount)).toISOString()}`;
    },
  },
  'create-moderator': {
    usage: 'create-moderator EMAIL      Creates a moderator, or replaces the password of one, and prints it',
    async run({ database }, commandArguments) {
      const [email] = z.tuple([emailSchema]).parse(commandArguments);
      const password = generateToken(18);
      await saveModerator(database, email, password);
      return `The password of the moderator ${email} is ${password}`;
    },
  },
  'disable-moderator': {
    usage: 'disable-moderator EMAIL     Ends the access of a moderator, whose decisions stay recorded',
    async run({ database }, commandArguments) {
      const [email] = z.tuple([emailSchema]).parse(commandArguments);
      await disableModerator(database, email);
      return `Disabled the moderator ${email}`;
    },
  },
};

const USAGE = ['Commands:', ...Object.values(COMMANDS).map(({ usage }) => usage)].join('\n  ');

async function main([commandName = '', ...commandArguments]: string[]) {
  const command = COMMANDS[commandName];
  if (!command) throw new Error(USAGE);
  const context = createContext(parseConfig(process.env));
  try {
    console.log(await command.run(context, commandArguments));
  } finally {
    await closeContext(context);
  }
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error instanceof z.ZodError ? USAGE : String(error.cause ?? error.message));
  process.exitCode = 1;
});
