import type { Strings } from '@i18n';
import { inboxStrings, searchStrings } from './documents.inbox';

export { documentsProblemStrings } from './documents.problems';

export const documentsStrings = {
  viewer: {
    file: ['File', 'Datei', 'Fichier', 'Archivo'],
    preview: ['Preview', 'Vorschau', 'Aperçu', 'Vista previa'],
    details: ['Details', 'Details', 'Détails', 'Detalles'],
    share: ['Share', 'Teilen', 'Partager', 'Compartir'],
    download: ['Download', 'Herunterladen', 'Télécharger', 'Descargar'],
    fetching: ['Downloading', 'Wird heruntergeladen', 'Téléchargement', 'Descargando'],
    type: ['Type', 'Typ', 'Type', 'Tipo'],
    size: ['Size', 'Größe', 'Taille', 'Tamaño'],
    uploaded: ['Uploaded', 'Hochgeladen', 'Envoyé', 'Subido'],
    pages: ['{{pages}} pages', '{{pages}} Seiten', '{{pages}} pages', '{{pages}} páginas'],
    page: ['Page {{page}}', 'Seite {{page}}', 'Page {{page}}', 'Página {{page}}'],
    pageOf: [
      'Page {{page}} of {{total}}',
      'Seite {{page}} von {{total}}',
      'Page {{page}} sur {{total}}',
      'Página {{page}} de {{total}}',
    ],
    goToPage: ['Go to page', 'Zu Seite springen', 'Aller à la page', 'Ir a la página'],
    pageNumber: [
      'Page, 1 to {{total}}',
      'Seite, 1 bis {{total}}',
      'Page, de 1 à {{total}}',
      'Página, de 1 a {{total}}',
    ],
    go: ['Show', 'Anzeigen', 'Afficher', 'Mostrar'],
    zoomIn: ['Zoom in', 'Vergrößern', 'Agrandir', 'Ampliar'],
    zoomOut: ['Zoom out', 'Verkleinern', 'Réduire', 'Reducir'],
    truncated: [
      'This is the start of a long file. Open it in another app to read it all.',
      'Dies ist der Anfang einer langen Datei. Öffnen Sie sie in einer anderen App, um alles zu lesen.',
      'Voici le début d’un long fichier. Ouvrez-le dans une autre application pour tout lire.',
      'Este es el principio de un archivo largo. Ábralo en otra aplicación para leerlo entero.',
    ],
    openElsewhere: [
      'It is stored unchanged, and you can try it in another app.',
      'Die Datei ist unverändert gespeichert. Versuchen Sie es mit einer anderen App.',
      'Il est conservé tel quel : essayez-le dans une autre application.',
      'Está guardado sin cambios y puede probarlo en otra aplicación.',
    ],
  },
  textState: {
    waiting: [
      'Its text has not been read yet. Until then, search finds it by name.',
      'Der Text wurde noch nicht gelesen. Bis dahin findet die Suche nur den Namen.',
      'Son texte n’a pas encore été lu. D’ici là, la recherche le trouve par son nom.',
      'Su texto aún no se ha leído. Mientras tanto, la búsqueda lo encuentra por su nombre.',
    ],
    read: [
      'Its text has been read and can be searched.',
      'Der Text wurde gelesen und ist durchsuchbar.',
      'Son texte a été lu et peut être recherché.',
      'Su texto se ha leído y se puede buscar.',
    ],
    partial: [
      'Only part of its text could be read for search.',
      'Nur ein Teil des Textes konnte für die Suche gelesen werden.',
      'Seule une partie de son texte a pu être lue pour la recherche.',
      'Solo se ha podido leer parte de su texto para la búsqueda.',
    ],
    empty: [
      'No text was found in it. Search finds it by name.',
      'Es wurde kein Text gefunden. Die Suche findet nur den Namen.',
      'Aucun texte n’y a été trouvé. La recherche le trouve par son nom.',
      'No se ha encontrado texto. La búsqueda lo encuentra por su nombre.',
    ],
    locked: [
      'A password protects its text. Search finds it by name.',
      'Ein Passwort schützt den Text. Die Suche findet nur den Namen.',
      'Un mot de passe protège son texte. La recherche le trouve par son nom.',
      'Una contraseña protege su texto. La búsqueda lo encuentra por su nombre.',
    ],
    damaged: [
      'It is damaged, so its text cannot be read. Search finds it by name.',
      'Die Datei ist beschädigt, ihr Text ist nicht lesbar. Die Suche findet nur den Namen.',
      'Il est endommagé et son texte est illisible. La recherche le trouve par son nom.',
      'Está dañado y su texto no se puede leer. La búsqueda lo encuentra por su nombre.',
    ],
    failed: [
      'Reading its text took too much time or memory. Search finds it by name.',
      'Das Lesen des Textes brauchte zu viel Zeit oder Speicher. Die Suche findet nur den Namen.',
      'La lecture de son texte a demandé trop de temps ou de mémoire. La recherche le trouve par son nom.',
      'Leer su texto requirió demasiado tiempo o memoria. La búsqueda lo encuentra por su nombre.',
    ],
    unsupported: [
      'Search finds this kind of file by name only.',
      'Diese Art von Datei findet die Suche nur am Namen.',
      'La recherche ne trouve ce type de fichier que par son nom.',
      'La búsqueda solo encuentra este tipo de archivo por su nombre.',
    ],
  },
  search: searchStrings,
  inbox: inboxStrings,
} satisfies Strings;
