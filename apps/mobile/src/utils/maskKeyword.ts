const DETERMINER = '(?:the|an?|this|that|these|those|my|his|her|its|their)';

const TARGET_PATTERNS = [
  `(?:replace|swap|change|turn) (?:${DETERMINER} )?([^,.]{1,40}?) (?:with|for|to|into) `,
  `(?:cover|fill) (?:${DETERMINER} )?([^,.]{1,40}?) (?:in|with) `,
  `(?:remove|erase) (?:${DETERMINER} )?([^,.]{1,40}?)(?: (?:from|in|on|and) |[,.]|$)`,
  `(?:make|paint|turn) ${DETERMINER} ([^,. ]{1,40}) \\S`,
].map((pattern) => new RegExp(`\\b${pattern}`, 'i'));

/** Guesses what an edit prompt changes: "replace the jacket with a coat" gives "jacket". */
export function suggestMaskKeyword(prompt: string): string {
  const text = prompt.replace(/\s+/g, ' ').trim();
  const target = TARGET_PATTERNS.map((pattern) => pattern.exec(text)?.[1]).find(Boolean) ?? '';
  const namesNoObject = new RegExp(`^(?:it|them|everything|${DETERMINER})$`, 'i').test(target);
  return namesNoObject ? '' : target;
}
