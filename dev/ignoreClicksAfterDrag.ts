const DRAG_DISTANCE = 14;

/** On a phone a pan gesture cancels the press under it. A browser still sends the click. */
export function ignoreClicksAfterDrag(): void {
  let startX = 0;
  addEventListener('pointerdown', event => (startX = event.clientX), { capture: true });
  addEventListener(
    'click',
    event => {
      // `detail` is 0 for a click from the keyboard.
      if (event.detail > 0 && Math.abs(event.clientX - startX) > DRAG_DISTANCE) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
