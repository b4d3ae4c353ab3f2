import type { ProblemTable } from '../problems/table';

export const filesProblems = {
  name_taken: [409, 'The name “{{name}}” is already used in that folder.'],
  name_has_slash: [422, 'A name cannot contain / or \\.'],
  name_only_dots: [422, 'A name needs more than dots.'],
  folder_cycle: [409, 'A folder cannot be moved into itself.'],
  folder_too_deep: [409, 'Folders can be nested at most {{max}} levels deep.'],
  folder_limit: [409, 'A data store holds at most {{max}} folders, the trash included.'],
  folder_read_only: [403, 'You may not change anything in “{{name}}”.'],
  branch_protected: [403, '“{{name}}” holds a folder that you may not change.'],
  top_level_forbidden: [403, 'Your role may not put folders at the top level.'],
  rights_admin_only: [403, 'Only administrators set who has access to a folder.'],
  inbox_fixed: [409, 'The Inbox cannot be renamed, moved or deleted.'],
  file_needs_folder: [422, 'Files belong in a folder, not at the top level.'],
  selection_empty: [422, 'Select at least one file or folder.'],
  selection_too_large: [422, 'Select at most {{max}} files and folders at a time.'],
  restore_parent_first: [409, 'Restore the folder “{{name}}” first. It is in the trash too.'],
} as const satisfies ProblemTable;
