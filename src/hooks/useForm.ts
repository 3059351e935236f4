import { useRef, useState } from 'react';
import type { ZodType } from 'zod';
import { messageOf } from '../domain/refusal';

type Errors<Values> = Partial<Record<keyof Values | 'form', string>>;

/** A small form: its values, the schema's errors by field, and a failed save as `errors.form`. */
export function useForm<Values extends object>(
  schema: ZodType<unknown, Values>,
  initial: Values,
  save: (values: Values) => Promise<unknown>,
) {
  const [start] = useState(initial);
  const [values, setValues] = useState(initial);
  const [errors, setErrors] = useState<Errors<Values>>({});
  const saving = useRef(false);

  const set = <Field extends keyof Values>(field: Field, value: Values[Field]) => {
    setValues((old) => ({ ...old, [field]: value }));
    setErrors((old) => ({ ...old, [field]: undefined }));
  };

  const submit = async () => {
    if (saving.current) return;
    const issues = schema.safeParse(values).error?.issues ?? [];
    const byField = issues.map(({ path, message }) => [path[0] ?? 'form', message]);
    setErrors(Object.fromEntries(byField.reverse()));
    if (issues.length > 0) return;
    saving.current = true;
    await save(values).catch((error) => setErrors({ form: messageOf(error) } as Errors<Values>));
    saving.current = false;
  };

  return { values, errors, set, submit, changed: JSON.stringify(values) !== JSON.stringify(start) };
}
