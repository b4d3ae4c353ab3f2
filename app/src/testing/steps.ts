import { PASSWORD } from '@ecm/server/testing';
import { screen, userEvent } from '@testing-library/react-native';
import { press as pressWith } from './controls';

export const press = (name: string | RegExp) => pressWith(userEvent.setup(), name);

/** Replaces a field's text. Its label may be followed by an error. */
export async function fill(label: string, text: string) {
  const fields = await screen.findAllByLabelText(new RegExp(`^${label}($|\\W )`));
  await userEvent.paste(fields.at(-1)!, text);
}

export async function signInWith(email: string, password = PASSWORD) {
  await screen.findByRole('button', { name: 'Sign in' });
  await fill('E-mail', email);
  await fill('Password', password);
  await press('Sign in');
}
