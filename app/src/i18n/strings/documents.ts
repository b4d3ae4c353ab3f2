import type { Strings } from '@i18n';

export { documentsProblemStrings } from './documents.problems';

export const documentsStrings = {
  viewer: {
    file: ['File', 'Datei', 'Fichier', 'Archivo'],
    details: ['Details', 'Details', 'Détails', 'Detalles'],
    folder: ['Folder', 'Ordner', 'Dossier', 'Carpeta'],
    sizeAndType: ['Size and type', 'Größe und Typ', 'Taille et type', 'Tamaño y tipo'],
    uploaded: ['Uploaded', 'Hochgeladen', 'Envoyé', 'Subido'],
    text: [
      'Text for search',
      'Text für die Suche',
      'Texte pour la recherche',
      'Texto para la búsqueda',
    ],
    pageOf: [
      'page {{page}} of {{total}}',
      'Seite {{page}} von {{total}}',
      'page {{page}} sur {{total}}',
      'página {{page}} de {{total}}',
    ],
    previous: ['Previous page', 'Vorherige Seite', 'Page précédente', 'Página anterior'],
    next: ['Next page', 'Nächste Seite', 'Page suivante', 'Página siguiente'],
    zoomIn: ['Zoom in', 'Vergrößern', 'Agrandir', 'Ampliar'],
    zoomOut: ['Zoom out', 'Verkleinern', 'Réduire', 'Reducir'],
    truncated: [
      'Only the start is shown.',
      'Nur der Anfang wird angezeigt.',
      'Seul le début est affiché.',
      'Solo se muestra el principio.',
    ],
    noPreview: ['No preview', 'Keine Vorschau', 'Aucun aperçu', 'Sin vista previa'],
    shareHint: [
      'Share the file to open it in another app.',
      'Teilen Sie die Datei, um sie in einer anderen App zu öffnen.',
      'Partagez le fichier pour l’ouvrir dans une autre application.',
      'Comparta el archivo para abrirlo en otra aplicación.',
    ],
    waiting: ['Not read yet', 'Noch nicht gelesen', 'Pas encore lu', 'Aún no se ha leído'],
    read: [
      'Read and searchable',
      'Gelesen und durchsuchbar',
      'Lu et indexé',
      'Leído y localizable',
    ],
    partial: [
      'Only partly read',
      'Nur teilweise gelesen',
      'Lu en partie seulement',
      'Leído solo en parte',
    ],
    empty: ['No text found', 'Kein Text gefunden', 'Aucun texte trouvé', 'No se encontró texto'],
    locked: [
      'Password-protected',
      'Passwortgeschützt',
      'Protégé par un mot de passe',
      'Protegido con contraseña',
    ],
    damaged: ['Damaged file', 'Beschädigte Datei', 'Fichier endommagé', 'Archivo dañado'],
    failed: [
      'Could not be read',
      'Konnte nicht gelesen werden',
      'Lecture impossible',
      'No se pudo leer',
    ],
    unsupported: [
      'Found by name only',
      'Nur über den Namen auffindbar',
      'Recherche par le nom uniquement',
      'Solo se encuentra por el nombre',
    ],
  },
  find: {
    title: ['Search', 'Suche', 'Recherche', 'Búsqueda'],
    label: [
      'Search names and text',
      'Namen und Text durchsuchen',
      'Chercher dans les noms et le texte',
      'Buscar en nombres y texto',
    ],
    count_one: ['{{count}} file', '{{count}} Datei', '{{count}} fichier', '{{count}} archivo'],
    count_other: [
      '{{count}} files',
      '{{count}} Dateien',
      '{{count}} fichiers',
      '{{count}} archivos',
    ],
    hint: [
      'Try part of a word. New scans take a moment to be read.',
      'Versuchen Sie einen Wortteil. Neue Scans werden erst gelesen.',
      'Essayez une partie du mot. La lecture des nouveaux scans prend un moment.',
      'Pruebe con parte de una palabra. Los escaneos nuevos tardan un poco en leerse.',
    ],
  },
  filing: {
    left_one: [
      '{{count}} file to go',
      'Noch {{count}} Datei',
      '{{count}} fichier à classer',
      'Queda {{count}} archivo',
    ],
    left_other: [
      '{{count}} files to go',
      'Noch {{count}} Dateien',
      '{{count}} fichiers à classer',
      'Quedan {{count}} archivos',
    ],
    caption: ['File as', 'Ablegen als', 'Classer sous', 'Archivar como'],
    choose: ['Choose folder', 'Ordner wählen', 'Choisir un dossier', 'Elegir carpeta'],
    skip: ['Later', 'Später', 'Plus tard', 'Después'],
    submit: ['File and next', 'Ablegen und weiter', 'Classer et suivant', 'Archivar y seguir'],
    filed: [
      'Filed in {{folder}}',
      'Abgelegt in {{folder}}',
      'Classé dans {{folder}}',
      'Archivado en {{folder}}',
    ],
    empty: ['Everything is filed', 'Alles ist abgelegt', 'Tout est classé', 'Todo está archivado'],
    emptyHint: [
      'New scans arrive here.',
      'Neue Scans kommen hier an.',
      'Les nouveaux scans arrivent ici.',
      'Los escaneos nuevos llegan aquí.',
    ],
    scan: ['Scan paper', 'Papier scannen', 'Numériser un document', 'Escanear papel'],
  },
} satisfies Strings;
