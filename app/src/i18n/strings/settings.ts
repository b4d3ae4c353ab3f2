import type { Strings } from '@i18n';

export const settingsStrings = {
  device: ['This device', 'Dieses Gerät', 'Cet appareil', 'Este dispositivo'],
  language: ['Language', 'Sprache', 'Langue', 'Idioma'],
  deviceLanguage: [
    'Device language',
    'Gerätesprache',
    'Langue de l’appareil',
    'Idioma del dispositivo',
  ],
  server: ['Server profile', 'Serverprofil', 'Profil de serveur', 'Perfil de servidor'],
  account: ['Account', 'Konto', 'Compte', 'Cuenta'],
  yourName: ['Your name', 'Ihr Name', 'Votre nom', 'Su nombre'],
  password: ['Change password', 'Passwort ändern', 'Changer le mot de passe', 'Cambiar contraseña'],
  organisation: ['Organisation', 'Organisation', 'Organisation', 'Organización'],
  store: ['Data store', 'Datenspeicher', 'Espace de données', 'Almacén de datos'],
  timeZone: ['Time zone', 'Zeitzone', 'Fuseau horaire', 'Zona horaria'],
  timeZoneHint: [
    'It decides on which day working time and shifts count.',
    'Sie bestimmt, zu welchem Tag Arbeitszeiten und Schichten zählen.',
    'Il détermine le jour auquel comptent les heures et les services.',
    'Decide en qué día cuentan las horas y los turnos.',
  ],
  currency: ['Currency', 'Währung', 'Devise', 'Moneda'],
  currencyHint: [
    'A code such as EUR. Stored amounts are not converted.',
    'Ein Code wie EUR. Gespeicherte Beträge werden nicht umgerechnet.',
    'Un code comme EUR. Les montants enregistrés ne sont pas convertis.',
    'Un código como EUR. Los importes guardados no se convierten.',
  ],
  saved: ['Saved', 'Gespeichert', 'Enregistré', 'Guardado'],
} satisfies Strings;

export const licenceStrings = {
  title: ['Licence', 'Lizenz', 'Licence', 'Licencia'],
  items: ['Entries', 'Einträge', 'Fiches', 'Entradas'],
  users: ['Users', 'Benutzer', 'Utilisateurs', 'Usuarios'],
  stores: ['Data stores', 'Datenspeicher', 'Espaces de données', 'Almacenes de datos'],
  free: ['Free tier', 'Kostenlose Lizenz', 'Offre gratuite', 'Plan gratuito'],
  extended: ['Extended licence', 'Erweiterte Lizenz', 'Licence étendue', 'Licencia ampliada'],
  larger: [
    'Larger licences are available on request.',
    'Größere Lizenzen sind auf Anfrage erhältlich.',
    'Des licences plus larges sont disponibles sur demande.',
    'Hay licencias mayores disponibles bajo petición.',
  ],
  nearlyFull_one: [
    'Room for only {{count}} more entry. Request an extended licence.',
    'Nur noch Platz für {{count}} Eintrag. Fordern Sie eine erweiterte Lizenz an.',
    'Plus que {{count}} fiche possible. Demandez une licence étendue.',
    'Solo cabe {{count}} entrada más. Solicite una licencia ampliada.',
  ],
  nearlyFull_other: [
    'Room for only {{count}} more entries. Request an extended licence.',
    'Nur noch Platz für {{count}} Einträge. Fordern Sie eine erweiterte Lizenz an.',
    'Plus que {{count}} fiches possibles. Demandez une licence étendue.',
    'Solo caben {{count}} entradas más. Solicite una licencia ampliada.',
  ],
} satisfies Strings;

export const aboutStrings = {
  title: ['About', 'Über ECM', 'À propos', 'Acerca de'],
  hint: [
    'Version, licence and notices',
    'Version, Lizenz und Hinweise',
    'Version, licence et mentions',
    'Versión, licencia y avisos',
  ],
  privacy: ['Privacy', 'Datenschutz', 'Confidentialité', 'Privacidad'],
  privacyText: [
    'The app talks only to the servers that you add. The developer collects no data through it.',
    'Die App spricht nur mit den Servern, die Sie eintragen. Der Entwickler erhebt über sie keine Daten.',
    'L’application ne communique qu’avec les serveurs que vous ajoutez. Le développeur ne collecte aucune donnée.',
    'La aplicación solo se comunica con los servidores que usted añade. El desarrollador no recoge ningún dato.',
  ],
  notices: [
    'Open-source notices',
    'Open-Source-Hinweise',
    'Logiciels libres',
    'Avisos de código abierto',
  ],
  noticesText: [
    'ECM is built with these and further open-source parts. The LGPL libraries run on the server as separate files, which you may replace; their source code is at github.com/libvips/libvips and github.com/strukturag.',
    'ECM nutzt diese und weitere Open-Source-Bausteine. Die LGPL-Bibliotheken laufen auf dem Server als eigene Dateien, die Sie ersetzen dürfen; ihr Quellcode liegt unter github.com/libvips/libvips und github.com/strukturag.',
    'ECM utilise ces composants libres, parmi d’autres. Les bibliothèques LGPL s’exécutent sur le serveur sous forme de fichiers distincts que vous pouvez remplacer ; leur code source est sur github.com/libvips/libvips et github.com/strukturag.',
    'ECM usa estos y otros componentes de código abierto. Las bibliotecas LGPL se ejecutan en el servidor como archivos aparte que usted puede sustituir; su código fuente está en github.com/libvips/libvips y github.com/strukturag.',
  ],
} satisfies Strings;
