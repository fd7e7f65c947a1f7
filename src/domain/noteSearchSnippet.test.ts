import { parseSearchTerms } from './noteSearch';
import { createSnippet } from './noteSearchSnippet';

/** The snippet with each match in square brackets. */
function formatSnippet(note: string, query: string): string {
  return createSnippet(note, parseSearchTerms(query))
    .map(({ text, isMatch }) => (isMatch ? `[${text}]` : text))
    .join('');
}

test.each([
  ['keeps the original spelling', 'The Étude again', 'etude', 'The [Étude] again'],
  ['marks every term', 'Slow bridge, slow chorus', 'slow rus', '[Slow] bridge, [slow] cho[rus]'],
  ['joins overlapping matches', 'Chorus', 'chor oru', '[Choru]s'],
  ['includes a combining accent', 'cafe\u0301 open', 'cafe', '[cafe\u0301] open'],
  ['stays aligned after a letter that expands', 'Maß für Maß', 'fur', 'Maß [für] Maß'],
  ['stays aligned after an emoji', '🎸🎸 riff', 'riff', '🎸🎸 [riff]'],
  ['stays aligned in Hangul', '기타 연습 끝', '연습', '기타 [연습] 끝'],
  ['puts several lines on one', 'Scales\n\nthen chords', 'then', 'Scales [then] chords'],
])('a snippet %s', (_title, note, query, expectedSnippet) => {
  expect(formatSnippet(note, query)).toBe(expectedSnippet);
});

test('a late match is shown from the start of a word shortly before it', () => {
  expect(formatSnippet(`${'arpeggio '.repeat(50)}drone`, 'drone')).toBe(
    '…arpeggio arpeggio arpeggio [drone]',
  );
});

test('a late match in a script without spaces keeps 30 characters before it', () => {
  expect(formatSnippet(`${'練'.repeat(100)}音階`, '音階')).toBe(`…${'練'.repeat(30)}[音階]`);
});

test('a long note is cut after 160 characters', () => {
  expect(formatSnippet(`drone${'x'.repeat(500)}`, 'drone')).toBe(`[drone]${'x'.repeat(155)}…`);
});
