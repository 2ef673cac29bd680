export function excludePrefixes(values: string[], prefixes: string[]): string[] {
  return values.filter((value) => !prefixes.some((prefix) => value.startsWith(prefix)));
}

/** Returns one violation for each distinct value of `actual` that is not in `allowed`. */
export function findUnexpected(
  subject: string,
  actual: string[],
  allowed: string[] = [],
): string[] {
  return [...new Set(actual)]
    .filter((value) => !allowed.includes(value))
    .map((value) => `${subject}: unexpected ${value}`);
}

export function compareSets(subject: string, actual: string[], expected: string[]): string[] {
  const missingValues = expected.filter((value) => !actual.includes(value));
  return [
    ...findUnexpected(subject, actual, expected),
    ...missingValues.map((value) => `${subject}: missing ${value}`),
  ];
}
