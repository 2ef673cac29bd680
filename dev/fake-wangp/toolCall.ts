export type Arguments = Record<string, unknown>;

export function fail(message: string): never {
  throw new Error(message);
}
