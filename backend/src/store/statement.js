import { sql } from 'kysely';

class Slot {
  constructor(name) {
    this.name = name;
  }
}

const slots = new Proxy({}, { get: (target, name) => sql.val(new Slot(name)) });

/** `{ a: $.a, b: $.b }`, for an insert's values or an update's changes. */
export const slotsFor = (...names) => Object.fromEntries(names.map((name) => [name, slots[name]]));

/**
 * A query of fixed shape, compiled to SQL once per store. `build(db, $)` writes `$.name` for each
 * value. The result is a function from a store and those values to the rows.
 */
export function statement(build) {
  return (store, values) => {
    const { db, compiled } = store.database;
    if (!compiled.has(build)) compiled.set(build, build(db, slots).compile());
    const query = compiled.get(build);
    const parameters = query.parameters.map((parameter) => {
      const value = parameter instanceof Slot ? values[parameter.name] : parameter;
      // Flags are stored as 0 and 1.
      return typeof value === 'boolean' ? Number(value) : value;
    });
    return store.run({ sql: query.sql, parameters });
  };
}
