import type { commonProblems } from '@ecm/core/common';
import type { ProblemStrings } from '@i18n';

export const commonProblemStrings: ProblemStrings<typeof commonProblems> = {
  bad_request: [
    'Die Anfrage war nicht lesbar.',
    'La requête est illisible.',
    'No se pudo leer la solicitud.',
  ],
  invalid_json: [
    'Der Inhalt der Anfrage ist kein gültiges JSON.',
    'Le corps de la requête n’est pas du JSON valide.',
    'El cuerpo de la solicitud no es JSON válido.',
  ],
  unauthorized: [
    'Melden Sie sich an, um fortzufahren.',
    'Connectez-vous pour continuer.',
    'Inicie sesión para continuar.',
  ],
  forbidden: [
    'Sie haben darauf keinen Zugriff.',
    'Vous n’y avez pas accès.',
    'No tiene acceso a esto.',
  ],
  not_found: ['Das existiert nicht mehr.', 'Cet élément n’existe plus.', 'Esto ya no existe.'],
  stale_version: [
    'Jemand anderes hat das inzwischen geändert.',
    'Quelqu’un d’autre l’a modifié entre-temps.',
    'Otra persona lo ha cambiado mientras tanto.',
  ],
  body_too_large: [
    'Die Anfrage ist größer als {{max}} Bytes.',
    'La requête dépasse {{max}} octets.',
    'La solicitud supera los {{max}} bytes.',
  ],
  too_many_values: [
    'Die Anfrage enthält mehr als {{max}} Werte.',
    'La requête contient plus de {{max}} valeurs.',
    'La solicitud contiene más de {{max}} valores.',
  ],
  unsupported_media: [
    'Dieser Aufruf nimmt diesen Inhaltstyp nicht an.',
    'Cet appel n’accepte pas ce type de contenu.',
    'Esta llamada no admite ese tipo de contenido.',
  ],
  invalid_input: [
    'Bitte prüfen Sie die markierten Felder.',
    'Certains champs sont à vérifier.',
    'Revise algunos campos.',
  ],
  invalid_characters: [
    'Der Text enthält ein Zeichen, das sich nicht speichern lässt.',
    'Le texte contient un caractère impossible à enregistrer.',
    'El texto contiene un carácter que no se puede guardar.',
  ],
  required: [
    'Diese Angabe ist erforderlich.',
    'Ce champ est obligatoire.',
    'Este campo es obligatorio.',
  ],
  invalid: [
    'Dieser Wert ist ungültig.',
    'Cette valeur n’est pas valide.',
    'Este valor no es válido.',
  ],
  unknown_key: ['Dieses Feld gibt es nicht.', 'Ce champ n’existe pas.', 'Ese campo no existe.'],
  too_short: [
    'Verwenden Sie mindestens {{min}} Zeichen.',
    'Saisissez au moins {{min}} caractères.',
    'Use al menos {{min}} caracteres.',
  ],
  too_long: [
    'Verwenden Sie höchstens {{max}} Zeichen.',
    'Saisissez au plus {{max}} caractères.',
    'Use como máximo {{max}} caracteres.',
  ],
  too_small: [
    'Der kleinste Wert ist {{min}}.',
    'La valeur minimale est {{min}}.',
    'El valor mínimo es {{min}}.',
  ],
  too_big: [
    'Der größte Wert ist {{max}}.',
    'La valeur maximale est {{max}}.',
    'El valor máximo es {{max}}.',
  ],
  too_few: [
    'Wählen Sie mindestens {{min}}.',
    'Choisissez-en au moins {{min}}.',
    'Elija al menos {{min}}.',
  ],
  too_many: [
    'Erlaubt sind höchstens {{max}}.',
    'Le maximum autorisé est {{max}}.',
    'El máximo permitido es {{max}}.',
  ],
  invalid_email: [
    'Geben Sie eine gültige E-Mail-Adresse ein.',
    'Saisissez une adresse e-mail valide.',
    'Introduzca un correo electrónico válido.',
  ],
  internal: [
    'Auf dem Server ist ein Fehler aufgetreten. Versuchen Sie es erneut.',
    'Le serveur a rencontré une erreur. Réessayez.',
    'El servidor ha tenido un fallo. Inténtelo de nuevo.',
  ],
  unavailable: [
    'Der Server erreicht seine Datenbank oder seinen Speicher nicht. Versuchen Sie es gleich noch einmal.',
    'Le serveur n’atteint pas sa base de données ou son stockage. Réessayez dans un instant.',
    'El servidor no llega a su base de datos o almacenamiento. Inténtelo en breve.',
  ],
  storage_full: [
    'Auf dem Server ist kein Speicherplatz mehr frei.',
    'Le serveur n’a plus d’espace disque.',
    'El servidor se ha quedado sin espacio.',
  ],
};
