import { check, type Checked, type FieldFaults } from '@ecm/core/problems';
import { errorText } from '@i18n';
import { useRef, useState } from 'react';
import {
  get,
  set,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

/** What a frame or dialog needs to know of a form. */
export interface FormHandle {
  submit: () => void;
  busy: boolean;
  dirty: boolean;
  /** Why the last try failed, in the user's words. */
  failure?: string;
}

export type SchemaForm<Values extends FieldValues, Output = unknown> = UseFormReturn<
  Values,
  unknown,
  Output
> &
  FormHandle & {
    /** What the last save threw. */
    error?: unknown;
  };

type Rules<Values, Output> = z.ZodType<Output> | ((values: Values) => Checked<Output>);

function errorsOf<Values extends FieldValues>(faults: FieldFaults): FieldErrors<Values> {
  const errors = {};
  for (const [path, fault] of Object.entries(faults)) {
    set(errors, path || 'whole', { type: fault.code, message: errorText(fault) });
  }
  return errors;
}

/**
 * A form that is checked by core's rules and shows the server's refusals beside their fields.
 * `save` returns false if the user called it off, which leaves the input unsaved.
 */
export function useSchemaForm<Values extends FieldValues, Output>(
  rules: Rules<Values, Output>,
  initial: Values,
  save: (value: Output) => unknown,
): SchemaForm<Values, Output> {
  const [outcome, setOutcome] = useState<{ error?: unknown; failure?: string }>({});
  const running = useRef(false);
  const form = useForm<Values, unknown, Output>({
    defaultValues: initial as DefaultValues<Values>,
    resolver: values => {
      const result = typeof rules === 'function' ? rules(values) : check(rules, values);
      return result.faults
        ? { values: {}, errors: errorsOf<Values>(result.faults) }
        : { values: result.value, errors: {} };
    },
  });

  function showRefusal(error: unknown): void {
    const faults = Object.entries((error as { fields?: FieldFaults } | undefined)?.fields ?? {});
    const placed = faults.filter(([path]) => path && get(form.getValues(), path) !== undefined);
    for (const [path, fault] of placed) {
      form.setError(
        path as Path<Values>,
        { type: fault.code, message: errorText(fault) },
        { shouldFocus: true },
      );
    }
    const unplaced = faults.find(entry => !placed.includes(entry))?.[1];
    const shownInline = placed.length > 0 && !unplaced;
    setOutcome({ error, failure: shownInline ? undefined : errorText(unplaced ?? error) });
  }

  const run = form.handleSubmit(async value => {
    try {
      if ((await save(value)) !== false) {
        form.reset(form.getValues());
      }
    } catch (error) {
      showRefusal(error);
    }
  });

  function submit(): void {
    if (!running.current) {
      running.current = true;
      setOutcome({});
      void run().finally(() => {
        running.current = false;
      });
    }
  }

  const { errors, isSubmitting, isDirty } = form.formState;
  const summary =
    (get(errors, 'whole.message') as string | undefined) ?? errorText({ code: 'invalid_input' });
  const failure = outcome.failure ?? (Object.keys(errors).length > 0 ? summary : undefined);
  return { ...form, submit, busy: isSubmitting, dirty: isDirty, error: outcome.error, failure };
}
