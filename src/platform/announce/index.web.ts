// Made at launch: a screen reader only follows a live region that was there before it changed.
const region = document.body.appendChild(document.createElement('div'));
region.setAttribute('aria-live', 'polite');
region.dataset.testid = 'announcements';
region.style.cssText =
  'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%);white-space:nowrap';

export function announce(text: string): void {
  // A new node each time, so that the same words are said again.
  region.replaceChildren(text);
}
