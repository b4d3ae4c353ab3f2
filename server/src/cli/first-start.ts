import { firstAdministratorSchema } from '@ecm/core/accounts';
import { check, Problem } from '@ecm/core/problems';
import type { Context } from '../context';
import { createFirstAdministrator, isSetUp, issueSetupCode } from '../modules/store/setup';
import { OperatorError } from '../operator-error';

const VARIABLES: Record<string, string> = {
  email: 'ECM_ADMIN_EMAIL',
  password: 'ECM_ADMIN_PASSWORD',
  timeZone: 'ECM_TIME_ZONE',
  currency: 'ECM_CURRENCY',
};

/** Sets up an empty store from the environment, or returns the code for its set-up link. */
export async function firstStart(context: Context): Promise<string | undefined> {
  if (await isSetUp(context.database.read)) {
    return undefined;
  }
  const { env } = process;
  if (!env.ECM_ADMIN_EMAIL && !env.ECM_ADMIN_PASSWORD) {
    return issueSetupCode(context);
  }
  const first = check(firstAdministratorSchema, {
    email: env.ECM_ADMIN_EMAIL,
    password: env.ECM_ADMIN_PASSWORD,
    displayName: 'Administrator',
    timeZone: env.ECM_TIME_ZONE || new Intl.DateTimeFormat().resolvedOptions().timeZone,
    currency: env.ECM_CURRENCY || 'EUR',
  });
  if (first.faults) {
    const causes = Object.entries(first.faults).map(
      ([key, { detail }]) => `${VARIABLES[key]}: ${detail}`,
    );
    throw new OperatorError(causes.join(' '));
  }
  await createFirstAdministrator(context, first.value).catch(error => {
    // Another process on the same database may have been quicker.
    if (!(error instanceof Problem && error.code === 'store_limit')) {
      throw error;
    }
  });
  return undefined;
}
