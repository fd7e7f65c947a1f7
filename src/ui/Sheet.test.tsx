import { act, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { renderUi } from '../../test/renderUi';
import { AppText } from './AppText';
import { ConfirmDialog } from './ConfirmDialog';
import { Sheet, type SheetProps } from './Sheet';
import { OVERLAY_TRANSITION_MS } from './useOverlayPresence';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

function Page({ hasSheet = true, ...sheetProps }: Partial<SheetProps> & { hasSheet?: boolean }) {
  return (
    <>
      <AppText>Page</AppText>
      {hasSheet && (
        <Sheet isVisible onDismiss={jest.fn()} title="Nice work" {...sheetProps}>
          {sheetProps.children}
        </Sheet>
      )}
    </>
  );
}

function finishTransition() {
  act(() => {
    jest.advanceTimersByTime(OVERLAY_TRANSITION_MS);
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test('an open sheet hides the page from screen readers', () => {
  renderUi(<Page />);

  expect(screen.getByText('Nice work')).toBeVisible();
  expect(screen.queryByText('Page')).toBeNull();
});

test('a press outside the sheet requests dismissal', async () => {
  const onDismiss = jest.fn();
  renderUi(<Page onDismiss={onDismiss} />);

  await userEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('a sheet that is not dismissible has no control outside it', () => {
  renderUi(<Page isDismissible={false} />);

  expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
});

test('a closing sheet keeps the content of its last visible render', () => {
  renderUi(<Page />);

  screen.rerender(<Page isVisible={false} title={undefined} />);

  expect(screen.getByText('Nice work', INCLUDE_HIDDEN)).toBeOnTheScreen();
});

test('a sheet closed straight after opening is unmounted', () => {
  renderUi(<Page />);

  screen.rerender(<Page isVisible={false} />);
  finishTransition();

  expect(screen.queryByText('Nice work', INCLUDE_HIDDEN)).toBeNull();
});

test('a sheet reopened while closing stays open', () => {
  renderUi(<Page />);

  screen.rerender(<Page isVisible={false} />);
  screen.rerender(<Page />);
  finishTransition();

  expect(screen.getByText('Nice work')).toBeVisible();
});

test('unmounting an open sheet restores the page', () => {
  renderUi(<Page />);

  screen.rerender(<Page hasSheet={false} />);

  expect(screen.queryByText('Nice work', INCLUDE_HIDDEN)).toBeNull();
  expect(screen.getByText('Page')).toBeVisible();
});

test('a dialog above a sheet hides the sheet from screen readers', () => {
  renderUi(
    <Page>
      <ConfirmDialog
        isVisible
        title="Discard?"
        confirmLabel="Discard"
        onConfirm={jest.fn()}
        onDismiss={jest.fn()}
      />
    </Page>,
  );

  expect(screen.getByText('Discard?')).toBeVisible();
  expect(screen.queryByText('Nice work')).toBeNull();
});

if (Platform.OS === 'android') {
  test('the back button requests dismissal', () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const onDismiss = jest.fn();
    renderUi(<Page onDismiss={onDismiss} />);

    const isHandled = addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 });

    expect(isHandled).toBe(true);
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
}
