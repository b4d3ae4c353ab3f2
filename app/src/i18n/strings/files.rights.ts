import type { Strings } from '@i18n';

export const accessStrings = {
  title: ['Access', 'Zugriff', 'Accès', 'Acceso'],
  who: ['Who has access', 'Wer Zugriff hat', 'Qui a accès', 'Quién tiene acceso'],
  whoWill: [
    'Who will have access',
    'Wer Zugriff haben wird',
    'Qui aura accès',
    'Quién tendrá acceso',
  ],
  own: [
    'own access rights',
    'eigene Zugriffsrechte',
    'droits d’accès propres',
    'derechos de acceso propios',
  ],
  none: ['No access', 'Kein Zugriff', 'Aucun accès', 'Sin acceso'],
  read: ['Read', 'Lesen', 'Lecture', 'Lectura'],
  write: ['Write', 'Schreiben', 'Écriture', 'Escritura'],
  inherit: ['Same as “{{name}}”', 'Wie „{{name}}“', 'Comme « {{name}} »', 'Igual que «{{name}}»'],
  inheritHint: [
    'Follows every later change there.',
    'Folgt jeder späteren Änderung dort.',
    'Suit toute modification ultérieure de ce dossier.',
    'Sigue cualquier cambio posterior en esa carpeta.',
  ],
  blocked: [
    'Has no effect until this role can read “{{name}}”.',
    'Gilt erst, wenn diese Rolle „{{name}}“ lesen darf.',
    'Sans effet tant que ce rôle ne peut pas lire « {{name}} ».',
    'No tiene efecto hasta que este rol pueda leer «{{name}}».',
  ],
  explanation: [
    'Writing includes reading. Subfolders follow this folder unless they have rights of their own.',
    'Schreiben schließt Lesen ein. Unterordner folgen diesem Ordner, sofern sie keine eigenen Rechte haben.',
    'L’écriture inclut la lecture. Les sous-dossiers suivent ce dossier, sauf s’ils ont leurs propres droits.',
    'La escritura incluye la lectura. Las subcarpetas siguen a esta carpeta, salvo que tengan derechos propios.',
  ],
  adminOnly: [
    'An administrator can change this.',
    'Ein Administrator kann das ändern.',
    'Un administrateur peut modifier ces droits.',
    'Un administrador puede cambiarlo.',
  ],
  inbox: [
    'Everyone may upload to the Inbox, and see and change their own files there. These rights cover other people’s files.',
    'Alle dürfen in den Posteingang hochladen und dort ihre eigenen Dateien sehen und ändern. Diese Rechte gelten für die Dateien anderer.',
    'Chacun peut envoyer des fichiers dans la boîte de réception, et y voir et modifier les siens. Ces droits concernent les fichiers des autres.',
    'Todos pueden subir archivos a la bandeja de entrada, y ver y cambiar allí los suyos. Estos derechos rigen para los archivos de los demás.',
  ],
  saved: ['Access saved', 'Zugriff gespeichert', 'Accès enregistré', 'Acceso guardado'],
} satisfies Strings;

export const trashStrings = {
  title: ['Trash', 'Papierkorb', 'Corbeille', 'Papelera'],
  kept: [
    'Kept for {{days}} days',
    '{{days}} Tage aufbewahrt',
    'Conservation : {{days}} jours',
    'Se conserva {{days}} días',
  ],
  empty: [
    'The trash is empty',
    'Der Papierkorb ist leer',
    'La corbeille est vide',
    'La papelera está vacía',
  ],
  emptyHint: [
    'Deleted files and folders wait here for {{days}} days.',
    'Gelöschte Dateien und Ordner bleiben {{days}} Tage hier.',
    'Les fichiers et dossiers supprimés restent ici {{days}} jours.',
    'Los archivos y carpetas eliminados permanecen aquí {{days}} días.',
  ],
  deletedBy: [
    'Deleted {{day}} by {{name}}. Kept until {{until}}.',
    'Am {{day}} von {{name}} gelöscht. Aufbewahrt bis {{until}}.',
    'Supprimé le {{day}} par {{name}}. Conservé jusqu’au {{until}}.',
    'Eliminado el {{day}} por {{name}}. Se conserva hasta el {{until}}.',
  ],
  restore: [
    'Restore {{name}}',
    '{{name}} wiederherstellen',
    'Restaurer {{name}}',
    'Restaurar {{name}}',
  ],
  restored_one: [
    'Restored “{{name}}”',
    '„{{name}}“ wiederhergestellt',
    '« {{name}} » restauré',
    'Se ha restaurado «{{name}}»',
  ],
  restored_other: [
    'Restored {{count}} items',
    '{{count}} Elemente wiederhergestellt',
    '{{count}} éléments restaurés',
    'Se han restaurado {{count}} elementos',
  ],
  purgeOne: [
    'Delete {{name}} for good',
    '{{name}} endgültig löschen',
    'Supprimer définitivement {{name}}',
    'Eliminar {{name}} definitivamente',
  ],
  purge: [
    'Delete for good',
    'Endgültig löschen',
    'Supprimer définitivement',
    'Eliminar definitivamente',
  ],
  purgeQuestion: [
    'Delete “{{name}}” for good?',
    '„{{name}}“ endgültig löschen?',
    'Supprimer définitivement « {{name}} » ?',
    '¿Eliminar «{{name}}» definitivamente?',
  ],
  purgeFolderHint: [
    'Whatever was deleted from this folder earlier goes too.',
    'Was früher aus diesem Ordner gelöscht wurde, wird ebenfalls entfernt.',
    'Ce qui a été supprimé de ce dossier auparavant disparaît aussi.',
    'También se elimina lo que se borró antes de esta carpeta.',
  ],
  final: [
    'This cannot be undone.',
    'Das lässt sich nicht rückgängig machen.',
    'Cette action est irréversible.',
    'Esto no se puede deshacer.',
  ],
  emptyIt: ['Empty the trash', 'Papierkorb leeren', 'Vider la corbeille', 'Vaciar la papelera'],
  emptyQuestion_one: [
    'Delete {{count}} item for good?',
    '{{count}} Element endgültig löschen?',
    'Supprimer définitivement {{count}} élément ?',
    '¿Eliminar {{count}} elemento definitivamente?',
  ],
  emptyQuestion_other: [
    'Delete {{count}} items for good?',
    '{{count}} Elemente endgültig löschen?',
    'Supprimer définitivement {{count}} éléments ?',
    '¿Eliminar {{count}} elementos definitivamente?',
  ],
} satisfies Strings;
