import { normalizeSearchText } from './noteSearch';

export interface SnippetSegment {
  text: string;
  isMatch: boolean;
}

/** In code points. */
const MAX_LEAD_LENGTH = 30;
const MAX_SNIPPET_LENGTH = 160;

/** One flag for each of `characters`. Normalisation changes lengths, so offsets are mapped back. */
function flagMatches(characters: string[], terms: string[]): boolean[] {
  const normalizedCharacters = characters.map(normalizeSearchText);
  const text = normalizedCharacters.join('');
  const isOffsetMatched = new Array<boolean>(text.length).fill(false);
  for (const term of terms) {
    for (let start = text.indexOf(term); start >= 0; start = text.indexOf(term, start + 1)) {
      isOffsetMatched.fill(true, start, start + term.length);
    }
  }
  let endOffset = 0;
  return normalizedCharacters.map(({ length }) => {
    endOffset += length;
    // A combining accent has length 0 and takes the flag of the letter before it.
    return isOffsetMatched.slice(endOffset - Math.max(length, 1), endOffset).includes(true);
  });
}

/** The start of a word shortly before `matchIndex`, or any character in a script without spaces. */
function findSnippetStart(characters: string[], matchIndex: number): number {
  const earliestIndex = matchIndex - MAX_LEAD_LENGTH;
  if (earliestIndex <= 0) {
    return 0;
  }
  return earliestIndex + characters.slice(earliestIndex, matchIndex).indexOf(' ') + 1;
}

/** The part of `note` around its first match. `terms` is the result of `parseSearchTerms`. */
export function createSnippet(note: string, terms: string[]): SnippetSegment[] {
  const characters = Array.from(note.replace(/\s+/g, ' '));
  const matchFlags = flagMatches(characters, terms);
  const startIndex = findSnippetStart(characters, matchFlags.indexOf(true));
  const endIndex = startIndex + MAX_SNIPPET_LENGTH;

  const segments: SnippetSegment[] = [];
  function appendText(text: string, isMatch: boolean): void {
    const lastSegment = segments[segments.length - 1];
    if (lastSegment?.isMatch === isMatch) {
      lastSegment.text += text;
    } else {
      segments.push({ text, isMatch });
    }
  }

  if (startIndex > 0) {
    appendText('…', false);
  }
  characters
    .slice(startIndex, endIndex)
    .forEach((character, index) => appendText(character, matchFlags[startIndex + index] ?? false));
  if (endIndex < characters.length) {
    appendText('…', false);
  }
  return segments;
}
