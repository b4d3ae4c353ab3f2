import type { Strings } from '@i18n';

export const searchStrings = {
  box: [
    'Search names and text',
    'In Namen und Text suchen',
    'Rechercher noms et texte',
    'Buscar en nombres y texto',
  ],
  intro: [
    'Find any page',
    'Jede Seite wiederfinden',
    'Retrouvez n’importe quelle page',
    'Encuentre cualquier página',
  ],
  introHint: [
    'Type a word or part of a number from a file’s name or its pages. Scans and photos are read too.',
    'Geben Sie ein Wort oder den Teil einer Nummer aus dem Namen oder Inhalt einer Datei ein. Auch Scans und Fotos werden gelesen.',
    'Saisissez un mot ou une partie d’un numéro figurant dans le nom ou les pages d’un fichier. Les numérisations et les photos sont lues aussi.',
    'Escriba una palabra o parte de un número del nombre o las páginas de un archivo. También se leen los escaneos y las fotos.',
  ],
  noneHint: [
    'Try fewer words or part of a word. A new scan is found once its text has been read.',
    'Versuchen Sie weniger Wörter oder einen Wortteil. Ein neuer Scan wird gefunden, sobald sein Text gelesen ist.',
    'Essayez moins de mots ou une partie d’un mot. Une nouvelle numérisation est trouvée une fois son texte lu.',
    'Pruebe con menos palabras o parte de una. Un escaneo nuevo aparece cuando se ha leído su texto.',
  ],
} satisfies Strings;

export const inboxStrings = {
  position: [
    'Document {{position}} of {{total}}',
    'Dokument {{position}} von {{total}}',
    'Document {{position}} sur {{total}}',
    'Documento {{position}} de {{total}}',
  ],
  fileAndNext: ['File and next', 'Ablegen und weiter', 'Classer et continuer', 'Archivar y seguir'],
  skip: ['Skip', 'Später', 'Passer', 'Omitir'],
  otherFolder: ['Other folder', 'Anderer Ordner', 'Autre dossier', 'Otra carpeta'],
  chooseFolder: ['File in', 'Ablegen in', 'Classer dans', 'Archivar en'],
  noFolders: [
    'There is no folder to file in yet.',
    'Es gibt noch keinen Ordner zum Ablegen.',
    'Il n’y a pas encore de dossier où classer.',
    'Aún no hay ninguna carpeta donde archivar.',
  ],
  othersFile: [
    'Your role can write to no folder, so an editor or administrator files this document.',
    'Ihre Rolle darf in keinen Ordner schreiben. Die Ablage übernimmt jemand mit mehr Rechten.',
    'Votre rôle ne peut écrire dans aucun dossier : une personne disposant de ce droit classera ce document.',
    'Su rol no puede escribir en ninguna carpeta; alguien con ese permiso archivará este documento.',
  ],
  readOnly: [
    'You may read this document, but not file it.',
    'Sie dürfen dieses Dokument lesen, aber nicht ablegen.',
    'Vous pouvez lire ce document, mais pas le classer.',
    'Puede leer este documento, pero no archivarlo.',
  ],
  allFiled: ['Everything is filed', 'Alles ist abgelegt', 'Tout est classé', 'Todo está archivado'],
  allFiledHint: [
    'Scans and uploads to the Inbox wait here for a name and a folder.',
    'Scans und Uploads im Posteingang warten hier auf einen Namen und einen Ordner.',
    'Les numérisations et envois de la boîte de réception attendent ici un nom et un dossier.',
    'Los escaneos y subidas de la bandeja de entrada esperan aquí un nombre y una carpeta.',
  ],
} satisfies Strings;
