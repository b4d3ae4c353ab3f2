import type { Strings } from '@i18n';

const download = [
  'Download the certificate with the button below. The browser warns about this server until you are done.',
  'Laden Sie das Zertifikat mit der Schaltfläche unten. Bis zum Abschluss warnt der Browser vor diesem Server.',
  'Téléchargez le certificat avec le bouton ci-dessous. D’ici là, le navigateur affiche un avertissement.',
  'Descargue el certificado con el botón de abajo. El navegador mostrará un aviso hasta que termine.',
] as const;

export const certificateStrings = {
  title: [
    'Trust this server',
    'Diesem Server vertrauen',
    'Approuver ce serveur',
    'Confiar en este servidor',
  ],
  why: [
    'An ECM server signs its certificate with its own certificate authority (CA). Install that CA once on each device.',
    'Ein ECM-Server signiert sein Zertifikat mit einer eigenen Zertifizierungsstelle (CA). Installieren Sie diese einmal auf jedem Gerät.',
    'Un serveur ECM signe son certificat avec sa propre autorité de certification. Installez-la une fois sur chaque appareil.',
    'Un servidor ECM firma su certificado con su propia autoridad de certificación (CA). Instálela una vez en cada dispositivo.',
  ],
  device: ['Device', 'Gerät', 'Appareil', 'Dispositivo'],
  steps: ['Steps', 'Schritte', 'Étapes', 'Pasos'],
  download: [
    'Download certificate',
    'Zertifikat laden',
    'Télécharger le certificat',
    'Descargar certificado',
  ],
  done: ['Back to the test', 'Zurück zum Test', 'Revenir au test', 'Volver a la prueba'],
  fingerprintTitle: [
    'Compare the fingerprint',
    'Fingerabdruck vergleichen',
    'Comparez l’empreinte',
    'Compare la huella',
  ],
  fingerprint: [
    'The server prints its SHA-256 fingerprint when it starts. Ask whoever runs it. If yours differs, do not trust the certificate, and remove it.',
    'Der Server zeigt seinen SHA-256-Fingerabdruck beim Start. Fragen Sie die Person, die ihn betreibt. Weicht Ihrer ab, vertrauen Sie dem Zertifikat nicht und entfernen Sie es.',
    'Le serveur affiche son empreinte SHA-256 au démarrage. Demandez-la à la personne qui le gère. Si la vôtre diffère, n’approuvez pas le certificat et supprimez-le.',
    'El servidor muestra su huella SHA-256 al iniciarse. Pídasela a quien lo administra. Si la suya es distinta, no confíe en el certificado y elimínelo.',
  ],
  stillFailing: [
    'Still refused? Use an address that the server prints, and check this device’s date. If a proxy holds the certificate, install its CA instead.',
    'Weiterhin abgelehnt? Verwenden Sie eine Adresse, die der Server anzeigt, und prüfen Sie das Datum des Geräts. Liegt das Zertifikat bei einem Proxy, installieren Sie dessen CA.',
    'Toujours refusé ? Utilisez une adresse affichée par le serveur et vérifiez la date de l’appareil. Si un proxy porte le certificat, installez son autorité.',
    '¿Sigue fallando? Use una dirección que muestre el servidor y revise la fecha del dispositivo. Si el certificado es de un proxy, instale su CA.',
  ],
  android: {
    name: ['Android', 'Android', 'Android', 'Android'],
    first: download,
    second: [
      'In Settings, search for “CA certificate” and choose Install anyway.',
      'Suchen Sie in den Einstellungen nach „CA-Zertifikat“ und wählen Sie „Trotzdem installieren“.',
      'Dans les paramètres, cherchez « Certificat CA » et choisissez « Installer quand même ».',
      'En Ajustes, busque «Certificado de CA» y elija «Instalar de todas formas».',
    ],
    third: [
      'Pick the downloaded file.',
      'Wählen Sie die geladene Datei.',
      'Choisissez le fichier téléchargé.',
      'Elija el archivo descargado.',
    ],
    fourth: [
      'Open it under Trusted credentials › User, and compare its SHA-256 fingerprint before you sign in.',
      'Öffnen Sie es unter Vertrauenswürdige Anmeldedaten › Nutzer und vergleichen Sie vor der Anmeldung den SHA-256-Fingerabdruck.',
      'Ouvrez-le sous Certificats de confiance › Utilisateur et comparez son empreinte SHA-256 avant de vous connecter.',
      'Ábralo en Credenciales de confianza › Usuario y compare su huella SHA-256 antes de iniciar sesión.',
    ],
  },
  ios: {
    name: ['iPhone', 'iPhone', 'iPhone', 'iPhone'],
    first: [
      'Download the certificate in Safari and allow the profile. Safari warns about this server until you are done.',
      'Laden Sie das Zertifikat in Safari und erlauben Sie das Profil. Bis zum Abschluss warnt Safari vor diesem Server.',
      'Téléchargez le certificat dans Safari et autorisez le profil. D’ici là, Safari affiche un avertissement.',
      'Descargue el certificado en Safari y permita el perfil. Safari mostrará un aviso hasta que termine.',
    ],
    second: [
      'Open Settings › Profile Downloaded › More Details, and compare the SHA-256 fingerprint.',
      'Öffnen Sie Einstellungen › Profil geladen › Mehr Details und vergleichen Sie den SHA-256-Fingerabdruck.',
      'Ouvrez Réglages › Profil téléchargé › Plus de détails et comparez l’empreinte SHA-256.',
      'Abra Ajustes › Perfil descargado › Más detalles y compare la huella SHA-256.',
    ],
    third: [
      'Go back and tap Install.',
      'Gehen Sie zurück und tippen Sie auf „Installieren“.',
      'Revenez en arrière et touchez Installer.',
      'Vuelva atrás y toque Instalar.',
    ],
    fourth: [
      'Turn on full trust under Settings › General › About › Certificate Trust Settings.',
      'Aktivieren Sie volles Vertrauen unter Einstellungen › Allgemein › Info › Zertifikatsvertrauenseinstellungen.',
      'Activez la confiance totale sous Réglages › Général › Informations › Réglages des certificats.',
      'Active la confianza total en Ajustes › General › Información › Ajustes de confianza de los certificados.',
    ],
  },
  computer: {
    name: ['Computer', 'Computer', 'Ordinateur', 'Ordenador'],
    first: download,
    second: [
      'Compare its fingerprint. This shows it:',
      'Vergleichen Sie den Fingerabdruck. Diesen zeigt:',
      'Comparez son empreinte, affichée par :',
      'Compare su huella, que se ve con:',
    ],
    third: [
      'Windows: install it among the Trusted Root Certification Authorities. macOS: add it to Keychain Access and choose Always Trust. Linux and Firefox: import it as an authority in the browser’s settings.',
      'Windows: unter „Vertrauenswürdige Stammzertifizierungsstellen“ installieren. macOS: zum Schlüsselbund hinzufügen und „Immer vertrauen“ wählen. Linux und Firefox: in den Browsereinstellungen als Zertifizierungsstelle importieren.',
      'Windows : installez-le parmi les autorités de certification racines de confiance. macOS : ajoutez-le au trousseau et choisissez « Toujours approuver ». Linux et Firefox : importez-le comme autorité dans le navigateur.',
      'Windows: instálelo entre las entidades de certificación raíz de confianza. macOS: añádalo al llavero y elija «Confiar siempre». Linux y Firefox: impórtelo como autoridad en el navegador.',
    ],
    fourth: [
      'Restart the browser.',
      'Starten Sie den Browser neu.',
      'Redémarrez le navigateur.',
      'Reinicie el navegador.',
    ],
  },
} satisfies Strings;
