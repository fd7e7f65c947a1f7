import { screen } from '@testing-library/react-native';

import { INDEX_BATCH_EVENT_COUNT } from '../../src/domain/noteSearch';
import { buildEvent } from '../builders';
import { openTab, pressButton, typeText } from '../interactions';
import { renderCalendar } from './diaryInteractions';

const EVENTS = [
  buildEvent({ date: '2021-05-03', note: 'First ETUDE' }),
  buildEvent({ date: '2027-01-06', note: 'Played the étude twice' }),
  buildEvent({ date: '2027-01-07', note: 'Chorus clean' }),
];

async function renderSearch(events = EVENTS) {
  const app = await renderCalendar({ data: { events } });
  await pressButton('Search notes');
  return app;
}

function listResultNames() {
  return screen
    .queryAllByRole('button', { name: /^Guitar, / })
    .map(result => String(result.props['aria-label'] ?? result.props.accessibilityLabel));
}

test('results ignore case and accents, newest first, with the year of an old entry', async () => {
  await renderSearch();

  await typeText('Search', 'Etude');

  expect(listResultNames()).toEqual([
    'Guitar, Wed 6 Jan, 30 min, Played the étude twice',
    'Guitar, Mon 3 May 2021, 30 min, First ETUDE',
  ]);
});

test('the match is highlighted in its original spelling', async () => {
  await renderSearch();

  await typeText('Search', 'etude');

  expect(screen.getByText('étude')).toHaveStyle({ fontFamily: 'DMSans-Bold' });
});

test('a query without a match says so', async () => {
  await renderSearch();

  await typeText('Search', 'trombone');

  expect(screen.getByText('No notes found')).toBeVisible();
});

test('clearing the query returns to the prompt', async () => {
  await renderSearch();
  await typeText('Search', 'etude');

  await pressButton('Clear search');

  expect(screen.getByText('Search your diary')).toBeVisible();
});

test('a result opens its entry, and the list shows the edit', async () => {
  await renderSearch();
  await typeText('Search', 'chorus');

  await pressButton(/Chorus clean$/);
  await typeText('Note', 'Chorus at full speed');
  await pressButton('Save');

  expect(listResultNames()).toEqual(['Guitar, Thu 7 Jan, 30 min, Chorus at full speed']);
});

test('a deleted entry leaves the results', async () => {
  await renderSearch();
  await typeText('Search', 'etude');

  await pressButton(/First ETUDE$/);
  await pressButton('Delete entry');

  expect(screen.getByText('1 note')).toBeVisible();
});

test('an edited note is found after a restart', async () => {
  const app = await renderSearch();
  await typeText('Search', 'chorus');
  await pressButton(/Chorus clean$/);
  await typeText('Note', '音階の練習');
  await pressButton('Save');

  await app.restart();
  await openTab('Calendar');
  await pressButton('Search notes');
  await typeText('Search', '練習');

  expect(listResultNames()).toEqual(['Guitar, Thu 7 Jan, 30 min, 音階の練習']);
});

test('a note behind several index batches is found', async () => {
  const laterEvents = ['2026-10-01', '2026-11-01', '2026-12-01'].flatMap(date =>
    Array.from({ length: INDEX_BATCH_EVENT_COUNT }, () => buildEvent({ date })),
  );
  const app = await renderSearch([...EVENTS, ...laterEvents]);

  await typeText('Search', 'first');
  for (let batchIndex = 0; batchIndex < 3; batchIndex += 1) {
    await app.advanceClock(0.01);
  }

  expect(listResultNames()).toEqual(['Guitar, Mon 3 May 2021, 30 min, First ETUDE']);
});
