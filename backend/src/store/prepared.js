import { sql } from 'kysely';

class Placeholder {
  constructor(name) {
    this.name = name;
  }
}

const placeholdersFor = (values) =>
  Object.fromEntries(Object.keys(values).map((name) => [name, sql.val(new Placeholder(name))]));

/**
 * Hot queries, which Kysely compiles once and each connection plans once. `names` maps their SQL
 * to their names, for the driver.
 */
export function createPreparedQueries() {
  const compiled = new Map();
  const names = new Map();

  /** The rows of the query called `name`. `build` gets a placeholder for each of `values`. */
  async function run(db, name, values, build) {
    if (!compiled.has(name)) {
      compiled.set(name, build(placeholdersFor(values)).compile());
      names.set(compiled.get(name).sql, name);
    }
    const query = compiled.get(name);
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name] : parameter,
    );
    return (await db.executeQuery({ ...query, parameters })).rows;
  }

  return { names, run };
}
