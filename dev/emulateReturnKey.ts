/** A browser ignores `submitBehavior` on a multiline input, and would insert a line break. */
export function emulateReturnKey(): void {
  document.addEventListener('keydown', handleKeyDown, { capture: true });
}

function handleKeyDown(event: KeyboardEvent): void {
  const input = event.target;
  if (event.key !== 'Enter' || !(input instanceof HTMLTextAreaElement)) return;

  const inputs = [...document.querySelectorAll<HTMLElement>('textarea[enterkeyhint]')];
  const nextInput = inputs[inputs.indexOf(input) + 1];
  if (input.enterKeyHint === 'done') {
    event.preventDefault();
    input.blur();
  } else if (input.enterKeyHint === 'next' && nextInput) {
    event.preventDefault();
    nextInput.focus();
  }
}
