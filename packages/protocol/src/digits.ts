import type { z } from 'zod';

/** Parses a typed whole number. Returns undefined for other text, or a value outside `schema`. */
export function parseDigits(text: string, schema: z.ZodType<number>): number | undefined {
  const digits = text.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? schema.safeParse(Number(digits)).data : undefined;
}
