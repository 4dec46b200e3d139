const controlAt = ({ target }: MouseEvent): Element | null =>
  target instanceof Element ? (target.closest('label, button, a, input, [role]') ?? target) : null;

/**
 * The second half of a double click neither presses a button again nor lands on what the first half brought up.
 * Icon buttons, which step through things, take every click.
 */
export function ignoreSecondClicks(): void {
  let first: Element | null = null;
  const notePress = (press: MouseEvent): void => {
    if (press.detail === 1) first = controlAt(press);
  };
  const vetClick = (click: MouseEvent): void => {
    if (click.detail < 2) return;
    const control = controlAt(click);
    if (first?.contains(control) && !control?.matches('.MuiButton-root')) return;
    click.preventDefault();
    click.stopPropagation();
  };
  window.addEventListener('mousedown', notePress, { capture: true });
  window.addEventListener('click', vetClick, { capture: true });
}
