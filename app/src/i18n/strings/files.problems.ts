import type { filesProblems } from '@ecm/core/files';
import type { ProblemStrings } from '@i18n';

export const filesProblemStrings: ProblemStrings<typeof filesProblems> = {
  name_taken: [
    'Der Name „{{name}}“ ist in diesem Ordner schon vergeben.',
    'Le nom « {{name}} » est déjà utilisé dans ce dossier.',
    'El nombre «{{name}}» ya se usa en esa carpeta.',
  ],
  name_has_slash: [
    'Ein Name darf weder / noch \\ enthalten.',
    'Un nom ne peut contenir ni / ni \\.',
    'Un nombre no puede contener / ni \\.',
  ],
  name_only_dots: [
    'Ein Name darf nicht nur aus Punkten bestehen.',
    'Un nom ne peut pas contenir uniquement des points.',
    'Un nombre no puede tener solo puntos.',
  ],
  folder_cycle: [
    'Ein Ordner lässt sich nicht in sich selbst verschieben.',
    'Un dossier ne peut pas être déplacé dans lui-même.',
    'Una carpeta no se puede mover dentro de sí misma.',
  ],
  folder_too_deep: [
    'Ordner lassen sich höchstens {{max}} Ebenen tief verschachteln.',
    'Les dossiers peuvent être imbriqués sur {{max}} niveaux au plus.',
    'Las carpetas admiten como máximo {{max}} niveles.',
  ],
  folder_limit: [
    'Ein Datenspeicher fasst höchstens {{max}} Ordner, den Papierkorb eingeschlossen.',
    'Un espace de données contient au plus {{max}} dossiers, corbeille comprise.',
    'Un almacén de datos admite como máximo {{max}} carpetas, papelera incluida.',
  ],
  folder_read_only: [
    'Sie dürfen in „{{name}}“ nichts ändern.',
    'Vous ne pouvez rien modifier dans « {{name}} ».',
    'No puede cambiar nada en «{{name}}».',
  ],
  branch_protected: [
    '„{{name}}“ enthält einen Ordner, den Sie nicht ändern dürfen.',
    '« {{name}} » contient un dossier que vous ne pouvez pas modifier.',
    '«{{name}}» contiene una carpeta que usted no puede cambiar.',
  ],
  top_level_forbidden: [
    'Ihre Rolle darf keine Ordner auf oberster Ebene ablegen.',
    'Votre rôle ne permet pas de placer des dossiers au premier niveau.',
    'Su rol no permite poner carpetas en el nivel superior.',
  ],
  rights_admin_only: [
    'Nur Administratoren legen fest, wer Zugriff auf einen Ordner hat.',
    'Seuls les administrateurs définissent qui a accès à un dossier.',
    'Solo los administradores deciden quién tiene acceso a una carpeta.',
  ],
  inbox_fixed: [
    'Der Posteingang lässt sich nicht umbenennen, verschieben oder löschen.',
    'La boîte de réception ne peut être ni renommée, ni déplacée, ni supprimée.',
    'La bandeja de entrada no se puede renombrar, mover ni eliminar.',
  ],
  file_needs_folder: [
    'Dateien gehören in einen Ordner, nicht auf die oberste Ebene.',
    'Les fichiers vont dans un dossier, pas au premier niveau.',
    'Los archivos van en una carpeta, no en el nivel superior.',
  ],
  selection_empty: [
    'Wählen Sie mindestens eine Datei oder einen Ordner aus.',
    'Sélectionnez au moins un fichier ou un dossier.',
    'Seleccione al menos un archivo o una carpeta.',
  ],
  selection_too_large: [
    'Wählen Sie höchstens {{max}} Dateien und Ordner auf einmal aus.',
    'Sélectionnez au plus {{max}} fichiers et dossiers à la fois.',
    'Seleccione como máximo {{max}} archivos y carpetas a la vez.',
  ],
  restore_parent_first: [
    'Stellen Sie zuerst den Ordner „{{name}}“ wieder her. Er liegt ebenfalls im Papierkorb.',
    'Restaurez d’abord le dossier « {{name}} ». Il est aussi dans la corbeille.',
    'Restaure primero la carpeta «{{name}}». También está en la papelera.',
  ],
};
