// These run in the page.

/** What axe doesn't look for: a word cut in two or out of its button, a page wider than its screen, a raw value. */
export function findBlemishes(): string[] {
  const blemishes = document.documentElement.scrollWidth > window.innerWidth ? ['The page scrolls sideways'] : [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  for (let node = texts.nextNode(); node; node = texts.nextNode()) {
    const text = node.textContent ?? '';
    if (!node.parentElement?.checkVisibility()) continue;
    if (/\{\{|undefined|NaN|\[object|\d{4}-\d\d-\d\dT/.test(text)) blemishes.push(`Not in words: ${text}`);
    const own = node.parentElement.getBoundingClientRect();
    const button = node.parentElement.closest('button')?.getBoundingClientRect() ?? own;
    if (own.width > 0 && (own.left < button.left - 1 || own.right > button.right + 1))
      blemishes.push(`Out of its button: ${text}`);
    for (const { 0: word, index } of text.matchAll(/(?<=^|\s)\p{L}{2,}/gu)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lines = new Set([...range.getClientRects()].map(({ top }) => Math.round(top)));
      if (lines.size > 1) blemishes.push(`Cut in two: ${word}`);
    }
  }
  return blemishes;
}

/** Scrolls the longest list on the screen to its end, or back. Says whether that shows much that was hidden. */
export function scrollLongest(toEnd: boolean): boolean {
  const hidden = (element: Element): number => element.scrollHeight - element.clientHeight;
  const [longest] = [...(document.querySelector('[aria-modal=true]') ?? document).querySelectorAll('div')]
    .filter(
      (element) => /auto|scroll/.test(getComputedStyle(element).overflowY) && !element.closest('[aria-hidden=true]'),
    )
    .sort((a, b) => hidden(b) - hidden(a));
  if (!longest || hidden(longest) < 80) return false;
  longest.scrollTop = toEnd ? hidden(longest) : 0;
  return true;
}
