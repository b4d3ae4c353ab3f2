import type { Strings } from '@i18n';
import { certificateStrings } from './certificate';
import { serverStrings, verdictStrings } from './servers';
import { signInStrings } from './sign-in';

export { connectProblemStrings } from './connect.problems';

export const connectStrings = {
  servers: serverStrings,
  verdict: verdictStrings,
  certificate: certificateStrings,
  ...signInStrings,
  signOut: {
    action: ['Sign out', 'Abmelden', 'Se déconnecter', 'Cerrar sesión'],
    title: [
      'Sign out of {{label}}?',
      'Von {{label}} abmelden?',
      'Se déconnecter de {{label}} ?',
      '¿Cerrar sesión en {{label}}?',
    ],
    wipes: [
      'Offline copies are removed from this device. Everything on the server stays.',
      'Offline-Kopien werden von diesem Gerät entfernt. Auf dem Server bleibt alles erhalten.',
      'Les copies hors ligne sont retirées de cet appareil. Tout reste sur le serveur.',
      'Las copias sin conexión se quitan de este dispositivo. En el servidor se conserva todo.',
    ],
    unsent_one: [
      '{{count}} file has not been sent and will be lost.',
      '{{count}} Datei wurde noch nicht gesendet und geht verloren.',
      '{{count}} fichier n’a pas été envoyé et sera perdu.',
      '{{count}} archivo no se ha enviado y se perderá.',
    ],
    unsent_other: [
      '{{count}} files have not been sent and will be lost.',
      '{{count}} Dateien wurden noch nicht gesendet und gehen verloren.',
      '{{count}} fichiers n’ont pas été envoyés et seront perdus.',
      '{{count}} archivos no se han enviado y se perderán.',
    ],
  },
} satisfies Strings;
