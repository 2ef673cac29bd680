export type Arguments = Record<string, unknown>;

export function throwError(message: string): never {
  throw new Error(message);
}
