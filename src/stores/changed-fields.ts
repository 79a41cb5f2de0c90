/** Only changed fields are sent, so that concurrent edits of different fields both survive. */
export function pickChangedFields<T extends object>(row: NoInfer<T>, fields: T): Partial<T> {
  const changes: Partial<T> = {};
  for (const name in fields) {
    if (fields[name] !== undefined && fields[name] !== row[name]) changes[name] = fields[name];
  }
  return changes;
}
