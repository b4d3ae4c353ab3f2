import type { recordsProblems } from '@ecm/core/records';
import type { ProblemStrings } from '@i18n';

export const recordsProblemStrings: ProblemStrings<typeof recordsProblems> = {
  item_limit: [
    'Eintragslimit erreicht ({{limit}}). Fordern Sie eine erweiterte Lizenz an.',
    'Limite de fiches atteinte ({{limit}}). Demandez une licence étendue.',
    'Límite de registros alcanzado ({{limit}}). Solicite una licencia ampliada.',
  ],
  record_set_limit: [
    'Ein Datenspeicher fasst höchstens {{limit}} Datenbestände.',
    'Un espace de données contient au plus {{limit}} registres.',
    'Un almacén de datos admite como máximo {{limit}} conjuntos.',
  ],
  record_set_not_empty: [
    'Dieser Datenbestand enthält noch Einträge. Löschen Sie diese zuerst.',
    'Ce registre contient encore des fiches. Supprimez-les d’abord.',
    'Este conjunto aún contiene registros. Elimínelos primero.',
  ],
  field_type_fixed: [
    'Dieses Feld hat Werte, sein Typ bleibt daher fest. Legen Sie ein neues Feld an.',
    'Ce champ a des valeurs, son type ne peut donc plus changer. Ajoutez un nouveau champ.',
    'Este campo tiene valores, así que su tipo no puede cambiar. Añada un campo nuevo.',
  ],
  field_limit: [
    'Ein Datenbestand kann höchstens {{limit}} Felder haben, entfernte eingeschlossen.',
    'Un registre peut compter au plus {{limit}} champs, champs retirés compris.',
    'Un conjunto puede tener como máximo {{limit}} campos, incluidos los quitados.',
  ],
  field_key_invalid: [
    'Ein Schlüssel beginnt mit einem Buchstaben und enthält nur Buchstaben, Ziffern, _ und -.',
    'Une clé commence par une lettre et ne contient que des lettres, des chiffres, _ et -.',
    'Una clave empieza por una letra y solo contiene letras, dígitos, _ y -.',
  ],
  field_key_taken: [
    'Dieser Schlüssel ist reserviert, vergeben oder gehört zu einem entfernten Feld.',
    'Cette clé est réservée, déjà prise ou appartient à un champ retiré.',
    'Esta clave está reservada, en uso o pertenece a un campo quitado.',
  ],
  field_label_taken: [
    'Ein anderes Feld hat diesen Namen.',
    'Un autre champ porte ce nom.',
    'Otro campo tiene este nombre.',
  ],
  options_missing: [
    'Geben Sie mindestens eine Option an.',
    'Indiquez au moins une option.',
    'Indique al menos una opción.',
  ],
  option_repeated: [
    'Die Option „{{option}}“ kommt zweimal vor.',
    'L’option « {{option}} » figure deux fois.',
    'La opción «{{option}}» aparece dos veces.',
  ],
  not_text: ['Hier wird Text erwartet.', 'Ce champ attend du texte.', 'Aquí se espera texto.'],
  not_a_number: ['Geben Sie eine Zahl ein.', 'Saisissez un nombre.', 'Introduzca un número.'],
  too_many_digits: [
    'Verwenden Sie höchstens {{max}} Ziffern.',
    'Utilisez au plus {{max}} chiffres.',
    'Use como máximo {{max}} dígitos.',
  ],
  not_an_amount: [
    'Geben Sie einen Betrag wie 19,99 ein.',
    'Saisissez un montant comme 19,99.',
    'Introduzca un importe como 19,99.',
  ],
  too_many_decimals: [
    'Ein Betrag hat höchstens 2 Nachkommastellen.',
    'Un montant a au plus 2 décimales.',
    'Un importe tiene como máximo 2 decimales.',
  ],
  not_a_date: [
    'Geben Sie ein Datum wie 31.01.2026 ein.',
    'Saisissez une date comme 31/01/2026.',
    'Introduzca una fecha como 31/01/2026.',
  ],
  ambiguous_date: [
    'Tag und Monat könnten vertauscht sein. Schreiben Sie etwa 31. Jan. 2026.',
    'Le jour et le mois pourraient être inversés. Écrivez par exemple 31 janv. 2026.',
    'El día y el mes podrían estar invertidos. Escriba, por ejemplo, 31 ene 2026.',
  ],
  not_an_option: [
    'Wählen Sie eine der Optionen.',
    'Choisissez l’une des options.',
    'Elija una de las opciones.',
  ],
  not_yes_or_no: [
    'Hier wird Ja oder Nein erwartet.',
    'Ce champ attend oui ou non.',
    'Aquí se espera sí o no.',
  ],
  file_not_linkable: [
    'Diese Datei gibt es nicht, oder Sie dürfen sie nicht öffnen.',
    'Ce fichier n’existe pas ou vous ne pouvez pas l’ouvrir.',
    'Este archivo no existe o usted no puede abrirlo.',
  ],
  file_link_required: [
    'Das Pflichtfeld „{{label}}“ enthält diese Datei. Bearbeiten Sie den Eintrag.',
    'Le champ obligatoire « {{label}} » contient ce fichier. Modifiez la fiche.',
    'El campo obligatorio «{{label}}» contiene este archivo. Edite el registro.',
  ],
  not_filterable: [
    'Filtern lässt sich nur nach einem Auswahlfeld.',
    'Seule une liste de choix peut servir de filtre.',
    'Solo se puede filtrar por un campo de selección.',
  ],
};
