import { useState } from 'react';
import { useAction } from './useAction';

/**
 * A form that is checked by one of core's request schemas and then handed to `send`. A fault,
 * the schema's or the server's, appears beside its field, and what was typed stays.
 *
 * Fields that the user has not touched follow `stored`. With `onlyChanges` they are not sent,
 * so that they cannot undo what another phone has saved.
 */
export function useForm({ stored, schema, send, onlyChanges }) {
  const [edits, setEdits] = useState({});
  const [faults, setFaults] = useState({});
  const [attempt, setAttempt] = useState(0);
  const values = { ...stored, ...edits };
  const changesIn = (fields) =>
    Object.fromEntries(
      Object.entries(fields).filter(([name, value]) => (value ?? '') !== stored[name]),
    );

  const action = useAction(async (clean, options) => {
    try {
      await send(clean, options);
      if (onlyChanges) setEdits({});
    } catch (error) {
      if (Object.hasOwn(values, error.field)) setFaults({ [error.field]: error.message });
      throw error;
    }
  });

  /** `options` are handed on to `send`. */
  function submit(options) {
    const { data, error } = schema.safeParse(onlyChanges ? changesIn(edits) : values);
    const issues = [...(error?.issues ?? [])].reverse();
    setFaults(Object.fromEntries(issues.map(({ path, message }) => [path[0], message])));
    setAttempt(attempt + 1);
    if (!error) action.run(onlyChanges ? changesIn(data) : data, options);
  }

  return {
    values,
    submit: () => submit({}),
    submitWith: submit,
    busy: action.busy,
    isDone: action.isDone,
    isDirty: Object.keys(changesIn(edits)).length > 0,
    /** Why the server refused it. */
    refusal: action.error,
    clearRefusal() {
      action.clear();
      setFaults({});
    },
    /** The same, if it belongs to no one field. */
    error: action.error && !Object.hasOwn(values, action.error.field) ? action.error : null,
    field: (name) => ({
      value: values[name],
      error: faults[name],
      attempt,
      onSubmit: () => submit({}),
      onChange(value) {
        setEdits((before) => ({ ...before, [name]: value }));
        setFaults((before) => ({ ...before, [name]: undefined }));
      },
    }),
  };
}
