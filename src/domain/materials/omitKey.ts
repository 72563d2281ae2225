export function omitKey<Value>(record: Readonly<Record<string, Value>>, key: string): Record<string, Value> {
  const { [key]: omitted, ...remaining } = record;
  return remaining;
}
