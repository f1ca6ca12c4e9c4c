/** Runs in the page: lists text that spills, is cut or breaks mid-word, and controls under 48 dp. */
export function findLayoutFaults() {
  const CONTROL = 'button, input, select, [role=checkbox], [role=radio], [role=switch], [role=tab]';
  const isShown = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const faults = [];

  for (const control of document.querySelectorAll(CONTROL)) {
    const { height } = control.getBoundingClientRect();
    if (isShown(control) && height < 47.5) faults.push(`"${control.ariaLabel}" is ${height} high`);
  }

  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    if (!isShown(text.parentElement)) continue;
    for (const word of text.data.matchAll(/\S+/g)) {
      const range = new Range();
      range.setStart(text, word.index);
      range.setEnd(text, word.index + word[0].length);
      if (range.getClientRects().length > 1) faults.push(`"${word[0]}" breaks in two`);
      const { left, right } = range.getBoundingClientRect();
      const holder = text.parentElement.closest(CONTROL) ?? text.parentElement.parentElement;
      const box = holder.getBoundingClientRect();
      if (left < Math.max(box.left, 0) - 1 || right > Math.min(box.right, innerWidth) + 1) {
        faults.push(`"${word[0]}" spills`);
      }
    }
    if (text.parentElement.scrollHeight > text.parentElement.clientHeight + 3) {
      faults.push(`"${text.data}" is cut`);
    }
  }
  return faults;
}

/** What axe-core finds serious. The page must have been opened with its source. */
export async function findAxeFaults(page) {
  const { violations } = await page.evaluate(() => window.axe.run());
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id} ${html.slice(0, 80)}`));
}
