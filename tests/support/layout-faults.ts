import type { Page } from '@playwright/test';

/** Runs in the page, so it uses nothing from this module's scope. */
function findLayoutFaults() {
  const TOLERANCE_PX = 2;
  const WORD = /[\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}]{2,}/gu;
  const layer = [...document.querySelectorAll('[role=dialog], [role=alertdialog]')].at(-1) ?? document.body;

  function listTextNodes() {
    const nodes = [];
    const walker = document.createTreeWalker(layer, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      const element = node.parentElement;
      const isVisible = element.checkVisibility({ visibilityProperty: true, opacityProperty: true });
      if (isVisible && /[\p{L}\d]/u.test(node.textContent) && !element.closest('[aria-hidden=true], textarea'))
        nodes.push(node);
    }
    return nodes;
  }

  function getLineRects(node, start = 0, end = node.length) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  /** Returns the nearest ancestor that scrolls or clips its content. */
  function findClippingAncestor(element) {
    const isClipping = element === document.body || getComputedStyle(element).overflow !== 'visible';
    return isClipping ? element : findClippingAncestor(element.parentElement);
  }

  function isClipped({ lineRects, container }) {
    const { overflowX, overflowY } = getComputedStyle(container);
    const bounds = container.getBoundingClientRect();
    return lineRects.some(
      ({ left, right, top, bottom, height }) =>
        (overflowX !== 'auto' && Math.max(bounds.left - left, right - bounds.right) > TOLERANCE_PX) ||
        (overflowY !== 'auto' && Math.max(bounds.top - top, bottom - bounds.bottom) > height / 4),
    );
  }

  function hasSplitWord(node) {
    return [...node.textContent.matchAll(WORD)].some(({ 0: word, index }) => {
      const tops = getLineRects(node, index, index + word.length).map(({ top }) => top);
      return Math.max(...tops) - Math.min(...tops) > TOLERANCE_PX;
    });
  }

  function intersects(first, second) {
    const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
    const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
    return width > TOLERANCE_PX && height > Math.min(first.height, second.height) / 2;
  }

  const texts = listTextNodes().map((node) => ({
    node,
    label: JSON.stringify(node.textContent.slice(0, 60)),
    lineRects: getLineRects(node),
    container: findClippingAncestor(node.parentElement),
  }));
  return texts.flatMap((text, index) => {
    if (isClipped(text)) return `clipped ${text.label}`;
    if (text.lineRects.length > 1 && hasSplitWord(text.node)) return `split word in ${text.label}`;
    return texts
      .slice(index + 1)
      .filter(({ container }) => container === text.container)
      .filter(({ lineRects }) => lineRects.some((rect) => text.lineRects.some((other) => intersects(rect, other))))
      .map(({ label }) => `${text.label} overlaps ${label}`);
  });
}

/** Returns one line for each text of the top screen or sheet that is clipped, breaks inside a word or overlaps another. */
export function listLayoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(findLayoutFaults);
}
