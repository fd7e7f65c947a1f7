const NO_BREAK_SPACE = '\u00a0';

/** Joins the strings among `phrases` with dots. The result wraps only after a dot. */
export function joinWithDots(phrases: (string | false | null)[]): string {
  return phrases
    .filter(phrase => typeof phrase === 'string')
    .map(phrase => phrase.replaceAll(' ', NO_BREAK_SPACE))
    .join(`${NO_BREAK_SPACE}· `);
}
