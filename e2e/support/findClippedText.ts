/**
 * Lists visible text that leaves the viewport horizontally or is clipped without an ellipsis.
 * Playwright serialises this function into the page, so it uses nothing outside its body.
 */
export function findClippedText(): string[] {
  const TOLERANCE_PX = 1.5;
  const PAGER_PAGE_SELECTOR = '[data-testid=card-pager] > * > *';
  const AXES = [
    { start: 'left', end: 'right', overflow: 'overflowX', translation: 'e' },
    { start: 'top', end: 'bottom', overflow: 'overflowY', translation: 'f' },
  ] as const;
  type Axis = (typeof AXES)[number];
  type Box = Record<Axis['start' | 'end'], number>;

  /** A line's box includes trailing spaces and the font's leading, so measure words one em high. */
  function measureWords(node: Text, parent: Element): Box[] {
    const fontSize = parseFloat(getComputedStyle(parent).fontSize);
    return [...node.data.matchAll(/\S+/g)].flatMap((word) => {
      const range = new Range();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      return [...range.getClientRects()].map(({ left, right, top, bottom, height }) => {
        const leading = Math.max(0, height - fontSize) / 2;
        return { left, right, top: top + leading, bottom: bottom - leading };
      });
    });
  }

  function isOutside(word: Box, container: Element, { start, end }: Axis): boolean {
    const bounds = container.getBoundingClientRect();
    return word[start] < bounds[start] - TOLERANCE_PX || word[end] > bounds[end] + TOLERANCE_PX;
  }

  function isClipped(word: Box, parent: Element, axis: Axis): boolean {
    for (let element: Element | null = parent; element; element = element.parentElement) {
      const style = getComputedStyle(element);
      const overflow = style[axis.overflow];
      if (overflow === 'auto' || overflow === 'scroll') return false;
      if (overflow !== 'visible' && isOutside(word, element, axis)) {
        const hasEllipsis = style.textOverflow === 'ellipsis' || style.webkitLineClamp !== 'none';
        if (!hasEllipsis) return true;
        word = element.getBoundingClientRect();
      }
      // A pager's other page is a swipe away, so its text need only stay inside that page.
      if (element.matches(PAGER_PAGE_SELECTOR)) return isOutside(word, element, axis);
      // A swiped row moves its content out of view on purpose.
      if (Math.abs(new DOMMatrix(style.transform)[axis.translation]) > TOLERANCE_PX) return false;
    }
    return axis.start === 'left' && isOutside(word, document.documentElement, axis);
  }

  const clippedTexts: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const parent = node.parentElement;
    if (!parent?.checkVisibility({ opacityProperty: true, visibilityProperty: true })) continue;
    const words = measureWords(node, parent);
    if (words.some((word) => AXES.some((axis) => isClipped(word, parent, axis)))) {
      clippedTexts.push(node.data);
    }
  }
  return clippedTexts;
}
