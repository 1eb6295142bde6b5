/** The `find` functions run in the page, so they use nothing from this module. */
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

function findControlProblems(): string[] {
  const minTargetSize = 44;
  const controls = document.querySelectorAll<HTMLElement>(
    ':is(button, input, textarea, [tabindex="0"], [role=button]):not([role=presentation], [aria-hidden=true], [aria-hidden=true] *, [data-testid=system-calendar] *)',
  );
  const problems: string[] = [];
  for (const control of controls) {
    if (!control.checkVisibility({ visibilityProperty: true })) {
      continue;
    }
    // Icon glyphs are private-use characters, and are no label.
    const hasLabel =
      control.ariaLabel || /[\p{L}\p{N}]/u.test(control.innerText);
    const name = hasLabel
      ? (control.ariaLabel ?? control.innerText).slice(0, 60)
      : control.outerHTML.slice(0, 120);
    if (!hasLabel) {
      problems.push(`control without a label: ${name}`);
    }
    if (!control.matches('button, input, textarea, [role]')) {
      problems.push(`control without a role: ${name}`);
    }
    // A text field's row focuses it on a tap.
    const { offsetWidth, offsetHeight } =
      control.closest<HTMLElement>('[tabindex="-1"]') ?? control;
    if (Math.min(offsetWidth, offsetHeight) < minTargetSize) {
      problems.push(
        `touch target of ${offsetWidth} × ${offsetHeight} pt: ${name}`,
      );
    }
  }
  return problems;
}

/** Skips the content of horizontal scroll views, and text that ends in an ellipsis. */
function findOverflowingText(): string[] {
  const problems: string[] = [];
  const range = document.createRange();
  const elements = document.querySelectorAll<HTMLElement>(
    '[dir=auto]:not(input, textarea, [aria-hidden=true], [inert] *)',
  );
  for (const element of elements) {
    let isScrollable = false;
    for (
      let parent = element.parentElement;
      parent;
      parent = parent.parentElement
    ) {
      isScrollable ||= /auto|scroll/.test(getComputedStyle(parent).overflowX);
    }
    if (
      isScrollable ||
      !element.checkVisibility({ visibilityProperty: true })
    ) {
      continue;
    }
    range.selectNodeContents(element);
    const isTruncated = getComputedStyle(element).textOverflow === 'ellipsis';
    const { left, right } = (
      isTruncated ? element : range
    ).getBoundingClientRect();
    if (left < -1 || right > window.innerWidth + 1) {
      problems.push(
        `text overflows the screen: ${element.innerText.slice(0, 60)}`,
      );
    }
  }
  return problems;
}

/** Finds words of ordinary length that wrap because their column is too narrow. */
function findBrokenWords(): string[] {
  const problems: string[] = [];
  const range = document.createRange();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    if (node.parentElement?.closest('[aria-hidden=true], textarea')) {
      continue;
    }
    for (const match of (node.textContent ?? '').matchAll(
      /(?<!\S)\p{L}{2,13}(?!\S)/gu,
    )) {
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      const rects = [...range.getClientRects()].filter(rect => rect.width > 0);
      if (new Set(rects.map(rect => rect.top)).size > 1) {
        problems.push(`word breaks across lines: ${match[0]}`);
      }
    }
  }
  return problems;
}

async function checkContrast(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page, which a page-owned context forbids.
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .withRules('color-contrast')
    .exclude('[inert], .status-bar')
    .analyze();
  return violations
    .flatMap(violation => violation.nodes)
    .map(({ any: [check], html }) => {
      const { contrastRatio, fgColor, bgColor } = check?.data ?? {};
      const text = html.replace(/<[^>]*>/g, '').slice(0, 60);
      return `contrast of ${contrastRatio} (${fgColor} on ${bgColor}): ${text}`;
    });
}

/** Returns the problems of the phone screen that `page` shows. */
export async function auditPage(page: Page): Promise<string[]> {
  const problems = await Promise.all([
    ...[findControlProblems, findOverflowingText, findBrokenWords].map(find =>
      page.evaluate(find),
    ),
    checkContrast(page),
  ]);
  return [...new Set(problems.flat())];
}
