/** An area's error codes. Each has an HTTP status and English text with `{{name}}` placeholders. */
export type ProblemTable = Record<string, readonly [status: number, detail: string]>;
