import { useState } from 'react';
import { useAction } from './useAction';

/**
 * A form that is checked by one of core's request schemas and then handed to `send`. A fault,
 * the schema's or the server's, appears beside its field, and what was typed stays.
 */
export function useForm({ initial, schema, send, prepare = (values) => values }) {
  const [values, setValues] = useState(initial);
  const [faults, setFaults] = useState({});

  const action = useAction(async (clean) => {
    try {
      await send(clean);
    } catch (error) {
      if (Object.hasOwn(values, error.field)) setFaults({ [error.field]: error.message });
      throw error;
    }
  });

  function submit() {
    const { data, error } = schema.safeParse(prepare(values));
    const issues = [...(error?.issues ?? [])].reverse();
    setFaults(Object.fromEntries(issues.map(({ path, message }) => [path[0], message])));
    if (!error) action.run(data);
  }

  return {
    submit,
    busy: action.busy,
    isDone: action.isDone,
    isDirty: !action.isDone && Object.keys(values).some((name) => values[name] !== initial[name]),
    /** A failure that belongs to no one field. */
    error: action.error && !Object.hasOwn(values, action.error.field) ? action.error : null,
    field: (name) => ({
      value: values[name],
      error: faults[name],
      onSubmit: submit,
      onChange(value) {
        setValues((before) => ({ ...before, [name]: value }));
        setFaults((before) => ({ ...before, [name]: undefined }));
      },
    }),
  };
}
