import type { AlignedText } from '@ecm/core/documents';
import type { ProblemCode, ProblemParams } from '@ecm/core/problems';

export type PagedFormat = 'image' | 'pdf';

/** What a file gives up without text recognition. */
export interface Outline {
  pageCount: number | null;
  text: AlignedText;
  /** The pages, from 1, whose words exist only as pixels. */
  picturePages: number[];
  /** False when a limit left something out. */
  complete: boolean;
}

/** What a worker process does. Each task gets the bytes of a stored object first. */
export interface Tasks {
  photo(bytes: Buffer): Promise<Buffer>;
  /** Joins the first page and the others, all of which `photo` made. */
  pdf(bytes: Buffer, otherPages: Buffer[]): Promise<Buffer>;
  thumbnail(bytes: Buffer, format: PagedFormat): Promise<Buffer>;
  page(bytes: Buffer, format: PagedFormat, page: number): Promise<Buffer>;
  outline(bytes: Buffer, format: PagedFormat | 'text'): Promise<Outline>;
  recognise(bytes: Buffer, format: PagedFormat, page: number): Promise<AlignedText>;
  pageCount(bytes: Buffer, format: PagedFormat): Promise<number>;
}

export type TaskName = keyof Tasks;
export type TaskArguments<T extends TaskName> = Tasks[T] extends (
  bytes: Buffer,
  ...rest: infer A
) => unknown
  ? A
  : never;
export type TaskResult<T extends TaskName> = Awaited<ReturnType<Tasks[T]>>;

export interface TaskRequest {
  task: TaskName;
  /** Absent when the task is about the same bytes as the one before. */
  bytes?: Buffer;
  args: unknown[];
}

export type TaskReply =
  { result: unknown } | { problem: ProblemCode; params?: ProblemParams } | { failure: string };
