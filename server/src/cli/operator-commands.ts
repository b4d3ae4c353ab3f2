import { InvalidArgumentError, type Command } from 'commander';
import { OperatorError } from '../operator-error';
import { flag, withStoreOptions } from './store-options';

/** The largest number that both databases hold in an integer column. */
const MAX_LIMIT = 2 ** 31 - 1;

function parseLimit(text: string): number {
  const isWhole = /^(\d+|\d{1,3}([.,_ ]\d{3})+)$/.test(text.trim());
  const limit = Number(text.replace(/\D/g, ''));
  if (!isWhole || limit < 1 || limit > MAX_LIMIT) {
    throw new InvalidArgumentError(`A limit is a whole number from 1 to ${MAX_LIMIT}.`);
  }
  return limit;
}

/** A full disk, a missing folder or a database that is away gets one line, and no stack trace. */
function explained(command: string, error: NodeJS.ErrnoException): Error {
  return error instanceof OperatorError || error instanceof TypeError
    ? error
    : new OperatorError(`ecm ${command} failed: ${error.message || error.code}`);
}

const backups = () => import('./backup-commands');
const accounts = () => import('./account-commands');

export function addOperatorCommands(program: Command): void {
  function add<A extends unknown[]>(
    usage: string,
    description: string,
    load: () => Promise<(...args: A) => Promise<void>>,
  ): Command {
    const command = withStoreOptions(program.command(usage)).description(description);
    return command.action(async (...args) =>
      (await load())(...(args as A)).catch(error => {
        throw explained(command.name(), error);
      }),
    );
  }

  add(
    'backup <file>',
    'write the store to one archive, also while it is served',
    async () => (await backups()).backup,
  );
  add(
    'restore <file>',
    'fill an empty store from an archive',
    async () => (await backups()).restore,
  );
  add('verify', 'check every file against its hash', async () => (await backups()).verify);
  add(
    'reset-password <email>',
    'give a user a new password',
    async () => (await accounts()).resetPassword,
  );
  add('licence', 'show or set the limits of the licence', async () => (await accounts()).licence)
    .addOption(
      flag('--users <number>', 'how many users may be active or invited').argParser(parseLimit),
    )
    .addOption(
      flag('--items <number>', 'how many entries the store may hold').argParser(parseLimit),
    );
}
