import { findOption, type Field, type FieldType, type FieldValue } from '@ecm/core/records';
import { useFormat, useT, type Translate } from '@i18n';
import type { Format } from '@utils/format';
import { useCallback } from 'react';

type Display = (value: FieldValue, tools: { field: Field; format: Format; t: Translate }) => string;

const DISPLAYS: Record<FieldType, Display> = {
  text: value => String(value),
  email: value => String(value),
  number: (value, { format }) => format.number(Number(value)),
  money: (value, { format }) => format.money(Number(String(value).replace('.', ''))),
  date: (value, { format }) => format.day(String(value)),
  boolean: (value, { t }) => t(value ? 'common.yes' : 'common.no'),
  select: (value, { field, t }) =>
    findOption(field.options, String(value)) ?? t('entry.retired', { option: String(value) }),
  fileLink: (_, { t }) => t('entry.hasFile'),
};

export type ValueText = (field: Field, value: FieldValue | undefined) => string;

/** A value in the user's language. An empty field gives empty text. */
export function useValueText(): ValueText {
  const t = useT();
  const format = useFormat();
  return useCallback(
    (field, value) =>
      value === undefined ? '' : DISPLAYS[field.type](value, { field, format, t }),
    [format, t],
  );
}
