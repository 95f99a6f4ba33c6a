const MAX_CLICK_TRAVEL_PX = 12;

/** On a phone a swipe cancels the press under it. A browser still sends a click when it ends. */
export function suppressClickAfterDrag(): void {
  let startX = 0;
  document.addEventListener(
    'pointerdown',
    ({ clientX }) => {
      startX = clientX;
    },
    { capture: true },
  );
  document.addEventListener(
    'click',
    (event) => {
      // `detail` is 0 for a keyboard click, which has no pointer position.
      if (event.detail > 0 && Math.abs(event.clientX - startX) > MAX_CLICK_TRAVEL_PX) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
