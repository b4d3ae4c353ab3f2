import type { Strings } from '@i18n';
import { dashboardStrings } from './dashboard';
import { aboutStrings, licenceStrings, settingsStrings } from './settings';
import { roleStrings, tokenStrings, userStrings } from './users';

export const accountsStrings = {
  builtInRoles: {
    member: ['Member', 'Mitglied', 'Membre', 'Miembro'],
    editor: ['Editor', 'Bearbeiter', 'Éditeur', 'Editor'],
    administrator: ['Administrator', 'Administrator', 'Administrateur', 'Administrador'],
  },
  dashboard: dashboardStrings,
  settings: settingsStrings,
  about: aboutStrings,
  licence: licenceStrings,
  users: userStrings,
  roles: roleStrings,
  tokens: tokenStrings,
} satisfies Strings;
