import { typedEmailSchema } from '@ecm/core/accounts';
import type { Db } from '../db/database';
import { createWriteQueue } from '../db/write-queue';
import { hashPassword, newCode } from '../modules/sessions/secrets';
import { setPassword } from '../modules/sessions/sign-in';
import { describeStore, updateStore } from '../modules/store/store.repository';
import { findPerson, listUsers, updateUser } from '../modules/users/users.repository';
import { OperatorError } from '../operator-error';
import { withExistingStore } from './existing-store';
import { storePlaces, type StoreOptions } from './store-options';

export interface LicenceOptions extends StoreOptions {
  users?: number;
  items?: number;
}

const write = <T>(options: StoreOptions, work: (trx: Db) => Promise<T>): Promise<T> =>
  withExistingStore(storePlaces(options), engine => createWriteQueue(engine).write(work));

/** The operator makes up no password and types none, so none ends up in a shell's history. */
export async function resetPassword(email: string, options: StoreOptions): Promise<void> {
  const password = newCode();
  const passwordHash = await hashPassword(password);
  await write(options, async trx => {
    const user = await findPerson(trx, 'email', typedEmailSchema.safeParse(email).data ?? '');
    if (!user) {
      const known = (await listUsers(trx)).map(person => person.email).join(', ');
      throw new OperatorError(
        `No user has the address "${email}". The store knows: ${known || 'nobody yet'}.`,
      );
    }
    if (user.status === 'deactivated') {
      throw new OperatorError(
        `${user.email} is deactivated. An administrator can reactivate the account.`,
      );
    }
    await setPassword(trx, user, passwordHash);
    await updateUser(trx, user.id, { status: 'active' });
  });
  console.log(`New password: ${password}`);
  console.log('Every device of this user is signed out. Change the password under Settings.');
}

export async function licence(options: LicenceOptions): Promise<void> {
  const { userCount, itemCount, licenceLimits } = await write(options, async trx => {
    await updateStore(trx, { userLimit: options.users, itemLimit: options.items });
    return describeStore(trx);
  });
  console.log(`Users: ${userCount} of ${licenceLimits.users}`);
  console.log(`Items: ${itemCount} of ${licenceLimits.items}`);
  if (userCount > licenceLimits.users || itemCount > licenceLimits.items) {
    console.log(
      'The store is past its licence. Nothing is removed, and nothing more can be added.',
    );
  }
}
