export const MAX_FOLDER_NAME_LENGTH = 80;

/** In UTF-8. Most file systems take no more, and a download has to be saved on one. */
export const MAX_FILE_NAME_BYTES = 255;

/** A top-level folder is at depth 1. */
export const MAX_FOLDER_DEPTH = 32;

/** Folders in the trash count too. */
export const MAX_FOLDERS = 20_000;

/** Folders and files that one call moves, deletes or restores. What they hold is not counted. */
export const MAX_SELECTION = 1000;

export const TRASH_DAYS = 30;
