import { z } from 'zod';
import { problemCatalogue, type ProblemCode } from './catalogue';

const paramsSchema = z.record(z.string(), z.union([z.string(), z.number()]));
export type ProblemParams = z.infer<typeof paramsSchema>;

const faultSchema = z.object({
  code: z.string(),
  detail: z.string(),
  params: paramsSchema.optional(),
});

/** The RFC 9457 body of every refusal. */
export const problemSchema = faultSchema.extend({
  type: z.string(),
  title: z.string(),
  status: z.int(),
  fields: z.record(z.string(), faultSchema).optional(),
});
export type ProblemBody = z.infer<typeof problemSchema>;

/** A cause: the code that the app translates, its English text, and the values in that text. */
export interface Fault {
  code: ProblemCode;
  detail: string;
  params?: ProblemParams;
}
export type FieldFaults = Record<string, Fault>;

/** A refusal names this many fields at most. */
export const MAX_FAULTS = 500;

export function fault(code: ProblemCode, params?: ProblemParams): Fault {
  const detail = problemCatalogue[code][1].replace(/{{(\w+)}}/g, (_, name: string) =>
    String(params?.[name] ?? ''),
  );
  return params ? { code, detail, params } : { code, detail };
}

/** A refusal with a known cause. The server sends it as it is. */
export class Problem extends Error {
  readonly status: number;

  constructor(
    readonly code: ProblemCode,
    readonly params?: ProblemParams,
    readonly fields?: FieldFaults,
  ) {
    super(fault(code, params).detail);
    this.status = problemCatalogue[code][0];
  }

  /** A refusal that a form shows beside one field. */
  static at(field: string, code: ProblemCode, params?: ProblemParams): Problem {
    return new Problem(code, params, { [field]: fault(code, params) });
  }

  static invalid(fields: FieldFaults): Problem {
    return new Problem(
      'invalid_input',
      undefined,
      Object.fromEntries(Object.entries(fields).slice(0, MAX_FAULTS)),
    );
  }
}

/** Returns a row that was looked up, or refuses with 404. */
export function found<T>(row: T | undefined | null): T {
  if (row === undefined || row === null) {
    throw new Problem('not_found');
  }
  return row;
}
