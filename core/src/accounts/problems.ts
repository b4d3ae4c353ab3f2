import type { ProblemTable } from '../problems/table';

export const accountsProblems = {
  wrong_credentials: [401, 'The e-mail address or password is wrong.'],
  account_deactivated: [403, 'This account is deactivated. Ask an administrator.'],
  person_only: [403, 'An API token cannot do this. Sign in as a person.'],
  user_limit: [409, 'User limit reached ({{limit}}). Request an extended licence.'],
  store_limit: [409, 'This server already has its data store. A second one cannot be created.'],
  last_administrator: [409, 'At least one active administrator must remain.'],
  email_taken: [409, 'A user with this e-mail address exists already.'],
  role_name_taken: [409, 'A role with this name exists already.'],
  role_in_use: [409, 'Users or API tokens still have this role. Give them another one first.'],
  role_limit: [409, 'A data store holds at most {{limit}} roles.'],
  user_deactivated: [409, 'This user is deactivated. Reactivate them first.'],
  wrong_password: [422, 'The current password is wrong.'],
  invalid_code: [422, 'This code is wrong, has expired or was used already.'],
  unknown_role: [422, 'This role does not exist.'],
  invalid_time_zone: [422, 'Choose a time zone such as Europe/Berlin.'],
  invalid_currency: [422, 'Choose a currency code such as EUR.'],
  too_many_attempts: [429, 'Too many failed tries. Try again in {{minutes}} min.'],
} as const satisfies ProblemTable;
