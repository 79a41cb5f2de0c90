import { getExecutorDatabase, type Executor } from './client';

type PlaceholderValues = Record<string, unknown>;

export type Query<Result> = (executor: Executor, values: PlaceholderValues) => Promise<Result>;

export type QueryBuilder<Result> = (executor: Executor) => {
  prepare(name: string): PreparedQuery<Result>;
};

interface PreparedQuery<Result> {
  execute(values: PlaceholderValues): Promise<Result>;
}

/** PostgreSQL plans it at each execution, for the actual array sizes and table sizes. */
const UNNAMED_STATEMENT = '';

/**
 * For a frequent query: Drizzle builds its SQL once per connection instead of at each call, which
 * costs more CPU time than the rest of a small query. `build` uses `sql.placeholder` for values.
 */
export function defineQuery<Result>(build: QueryBuilder<Result>): Query<Result> {
  const queriesByDatabase = new WeakMap<Executor, PreparedQuery<Result>>();
  return (executor, values) => {
    const database = getExecutorDatabase(executor);
    const query = queriesByDatabase.get(database) ?? build(database).prepare(UNNAMED_STATEMENT);
    queriesByDatabase.set(database, query);
    return query.execute(values);
  };
}
