import type { Strings } from '@i18n';
import { designerStrings } from './designer';
import { entryStrings } from './entry';

export { recordsProblemStrings } from './records.problems';

export const recordsStrings = {
  entry: entryStrings,
  designer: designerStrings,
  results: {
    search: ['Search entries', 'Einträge durchsuchen', 'Rechercher des fiches', 'Buscar registros'],
    count_one: ['{{count}} entry', '{{count}} Eintrag', '{{count}} fiche', '{{count}} registro'],
    count_other: [
      '{{count}} entries',
      '{{count}} Einträge',
      '{{count}} fiches',
      '{{count}} registros',
    ],
    empty: [
      'No entries yet',
      'Noch keine Einträge',
      'Aucune fiche pour l’instant',
      'Aún no hay registros',
    ],
    emptyForWriter: [
      'Add the first one with the + button.',
      'Legen Sie mit + den ersten an.',
      'Ajoutez la première avec le bouton +.',
      'Añada el primero con el botón +.',
    ],
    emptyForReader: [
      'Entries appear here once someone adds them.',
      'Einträge erscheinen hier, sobald jemand welche anlegt.',
      'Les fiches apparaîtront ici une fois ajoutées.',
      'Los registros aparecerán aquí cuando alguien los añada.',
    ],
    showAll: [
      'Show all entries',
      'Alle Einträge anzeigen',
      'Afficher toutes les fiches',
      'Mostrar todos los registros',
    ],
    sortBy: [
      'Sort by {{name}}',
      'Nach {{name}} sortieren',
      'Trier par {{name}}',
      'Ordenar por {{name}}',
    ],
    ascending: [
      '{{name}}, sorted ascending',
      '{{name}}, aufsteigend sortiert',
      '{{name}}, tri croissant',
      '{{name}}, orden ascendente',
    ],
    descending: [
      '{{name}}, sorted descending',
      '{{name}}, absteigend sortiert',
      '{{name}}, tri décroissant',
      '{{name}}, orden descendente',
    ],
  },
  links: {
    title: ['Linked entries', 'Verknüpfte Einträge', 'Fiches liées', 'Registros vinculados'],
    none: [
      'Not linked to an entry.',
      'Mit keinem Eintrag verknüpft.',
      'Lié à aucune fiche.',
      'No está vinculado a ningún registro.',
    ],
    add: [
      'Link to an entry',
      'Mit Eintrag verknüpfen',
      'Lier à une fiche',
      'Vincular a un registro',
    ],
    remove: [
      'Unlink from {{name}}',
      'Verknüpfung mit {{name}} lösen',
      'Dissocier de {{name}}',
      'Desvincular de {{name}}',
    ],
    removed: ['Link removed', 'Verknüpfung gelöst', 'Lien supprimé', 'Vínculo eliminado'],
  },
  fieldType: {
    text: ['Text', 'Text', 'Texte', 'Texto'],
    number: ['Number', 'Zahl', 'Nombre', 'Número'],
    date: ['Date', 'Datum', 'Date', 'Fecha'],
    money: ['Money', 'Geldbetrag', 'Montant', 'Importe'],
    select: ['Select', 'Auswahl', 'Liste de choix', 'Selección'],
    boolean: ['Yes or no', 'Ja oder Nein', 'Oui ou non', 'Sí o no'],
    email: ['E-mail', 'E-Mail', 'E-mail', 'Correo electrónico'],
    fileLink: ['File link', 'Dateiverknüpfung', 'Lien vers un fichier', 'Vínculo a un archivo'],
  },
  setRight: {
    none: ['No access', 'Gesperrt', 'Aucun', 'Ninguno'],
    read: ['Read', 'Lesen', 'Lecture', 'Leer'],
    write: ['Write', 'Schreiben', 'Écriture', 'Escribir'],
  },
} satisfies Strings;
