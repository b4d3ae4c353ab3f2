import type { documentsProblems } from '@ecm/core/documents';
import type { ProblemStrings } from '@i18n';

export const documentsProblemStrings: ProblemStrings<typeof documentsProblems> = {
  image_unreadable: [
    'Dieses Bild ist beschädigt oder hat ein Format, das nicht gelesen werden kann.',
    'Cette image est endommagée ou dans un format illisible.',
    'Esta imagen está dañada o tiene un formato que no se puede leer.',
  ],
  image_too_large: [
    'Dieses Bild hat mehr als {{max}} Megapixel.',
    'Cette image dépasse {{max}} mégapixels.',
    'Esta imagen tiene más de {{max}} megapíxeles.',
  ],
  document_locked: [
    'Diese Datei ist mit einem Passwort geschützt.',
    'Ce fichier est protégé par un mot de passe.',
    'Este archivo está protegido con contraseña.',
  ],
  document_damaged: [
    'Diese Datei ist beschädigt und kann nicht angezeigt werden.',
    'Ce fichier est endommagé et ne peut pas être affiché.',
    'Este archivo está dañado y no se puede mostrar.',
  ],
  document_too_complex: [
    'Das Lesen dieser Datei braucht zu viel Zeit oder Speicher.',
    'La lecture de ce fichier demande trop de temps ou de mémoire.',
    'Leer este archivo requiere demasiado tiempo o memoria.',
  ],
  no_preview: [
    'Für diese Art von Datei gibt es keine Vorschau.',
    'Il n’y a pas d’aperçu pour ce type de fichier.',
    'No hay vista previa para este tipo de archivo.',
  ],
  archive_expired: [
    'Dieser Download-Link ist abgelaufen. Starten Sie den Download erneut.',
    'Ce lien de téléchargement a expiré. Relancez le téléchargement.',
    'Este enlace de descarga ha caducado. Inicie la descarga de nuevo.',
  ],
  archive_too_large: [
    'Eine ZIP-Datei fasst höchstens {{max}} Dateien und Ordner. Wählen Sie weniger aus.',
    'Un ZIP contient au plus {{max}} fichiers et dossiers. Choisissez-en moins.',
    'Un ZIP admite como máximo {{max}} archivos y carpetas. Elija menos.',
  ],
};
