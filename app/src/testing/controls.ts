import { screen, waitFor, within, type userEvent } from '@testing-library/react-native';

type User = ReturnType<typeof userEvent.setup>;
type Name = string | RegExp;

/** Presses the button of that name that was drawn last, which is a dialog's if one is open. */
export async function press(user: User, name: Name) {
  await user.press((await screen.findAllByRole('button', { name })).at(-1)!);
}

/** Picks an option of the select whose label this is. */
export async function pick(user: User, label: string, option: Name) {
  await user.press(await screen.findByRole('combobox', { name: new RegExp(`^${label}:`) }));
  await user.press(await screen.findByRole('radio', { name: option }));
}

/** Opens the drawer, and returns queries within it. */
export async function openMenu(user: User, names = { button: 'Open menu', menu: 'Menu' }) {
  await press(user, names.button);
  return within(await screen.findByLabelText(names.menu));
}

export const gone = (text: Name) => waitFor(() => expect(screen.queryByText(text)).toBeNull());
