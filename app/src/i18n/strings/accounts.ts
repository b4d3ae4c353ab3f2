import type { Strings } from '@i18n';

export const accountsStrings = {
  builtInRoles: {
    member: ['Member', 'Mitglied', 'Membre', 'Miembro'],
    editor: ['Editor', 'Bearbeiter', 'Éditeur', 'Editor'],
    administrator: ['Administrator', 'Administrator', 'Administrateur', 'Administrador'],
  },
} satisfies Strings;
