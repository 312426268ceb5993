import { i18n } from '@lingui/core';
import { WEEK } from '@tresse/contract/durations';

import { currentTime } from '../clock';
import { type Owner, removePersonal, writePersonal } from '../store/personal-storage';

// The shell's loader, in public/index.html, reads what is saved here.

const NAME = 'screen';
/** After this, too many of its cards would have changed. */
const MAX_AGE = WEEK;

/** Keeps a copy of Discover as it is drawn, which the next visit shows while the app starts. */
export function saveScreen(owner: Owner): void {
  const root = document.getElementById('root');
  if (!root || !isAsItOpens(root)) return;
  writePersonal(NAME, owner, {
    html: `<style>${styleRules()}</style>${stillCopyOf(root).innerHTML}`,
    media: thisDisplay(),
    language: i18n.locale,
    until: currentTime() + MAX_AGE,
  }).catch(console.warn);
}

export const forgetScreen = (): Promise<void> => removePersonal(NAME);

/** A list that has scrolled may have dropped its first rows. */
const isAsItOpens = (root: Element): boolean =>
  location.pathname + location.search === '/' &&
  elementsOf(root).every(({ scrollTop }) => scrollTop === 0);

function stillCopyOf(root: Element): Element {
  // A picture in a document without a window is not fetched.
  const copy = document.implementation.createHTMLDocument().importNode(root, true);
  const originals = elementsOf(root);
  for (const [index, element] of elementsOf(copy).entries()) {
    const original = originals[index];
    if (original && isLeftOut(original)) element.remove();
  }
  for (const field of copy.querySelectorAll('input')) {
    // What was typed into the copy would be lost.
    field.readOnly = true;
    field.removeAttribute('value');
  }
  for (const fact of copy.querySelectorAll<HTMLElement>('[data-testid=perishable]')) {
    fact.style.visibility = 'hidden';
  }
  return copy;
}

/** Other screens, which stay mounted behind this one; toasts and banners; what needs scrolling. */
const isLeftOut = (element: Element): boolean =>
  element.matches('[aria-hidden=true] main, [role=status], [role=alert]') ||
  element.getBoundingClientRect().top > screen.height;

const elementsOf = (root: Element): Element[] => [...root.querySelectorAll('*')];

function styleRules(): string {
  const { sheet } = document.querySelector<HTMLStyleElement>('#react-native-stylesheet') ?? {};
  return Array.from(sheet?.cssRules ?? [], ({ cssText }) => cssText).join('');
}

/** A media query for this width and theme. In `em`, it fails too once the text size has changed. */
function thisDisplay(): string {
  const em = parseFloat(getComputedStyle(document.documentElement).fontSize);
  const scheme = matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';
  return [
    `(min-width: ${(innerWidth - 1) / em}em)`,
    `(max-width: ${(innerWidth + 1) / em}em)`,
    `(prefers-color-scheme: ${scheme})`,
  ].join(' and ');
}
