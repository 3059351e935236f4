import { expect, type Locator, type Page } from '@playwright/test';
import { pointIn, type Point } from './board';

type PointerKind = 'mouse' | 'touch' | 'pen';

/** A mouse, finger or pen that sends real input events through the browser. */
export async function pointerOf(page: Page, kind: PointerKind) {
  const session = await page.context().newCDPSession(page);
  let at: Point = { x: 0, y: 0 };

  function send(phase: 0 | 1 | 2, point: Point) {
    at = point;
    if (kind === 'touch') {
      const type = (['touchStart', 'touchMove', 'touchEnd'] as const)[phase];
      const touchPoints = phase === 2 ? [] : [point];
      return session.send('Input.dispatchTouchEvent', { type, touchPoints });
    }
    return session.send('Input.dispatchMouseEvent', {
      ...point,
      type: (['mousePressed', 'mouseMoved', 'mouseReleased'] as const)[phase],
      pointerType: kind,
      button: 'left',
      buttons: phase === 2 ? 0 : 1,
      clickCount: 1,
    });
  }

  const pointer = {
    press: (point: Point) => send(0, point),

    async moveTo(to: Point, steps = 6) {
      const from = at;
      for (let step = 1; step <= steps; step++) {
        const share = step / steps;
        await send(1, { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share });
      }
    },

    async lift(card: Locator) {
      await send(0, await pointIn(card, 0.3));
      if (kind !== 'touch') await send(1, { x: at.x + 6, y: at.y });
      await expect(page.getByTestId('dragged-card')).toBeVisible();
    },

    async release() {
      await send(2, at);
      await expect(page.getByTestId('dragged-card')).toBeHidden();
    },

    async drag(card: Locator, to: Point) {
      await pointer.lift(card);
      await pointer.moveTo(to);
      await pointer.release();
    },

    /** A swipe. Its first events go out together, so a slow machine cannot make it a hold. */
    async swipe(from: Point, to: Point) {
      const between = (share: number) => ({
        x: from.x + (to.x - from.x) * share,
        y: from.y + (to.y - from.y) * share,
      });
      await Promise.all([send(0, from), send(1, between(0.2))]);
      await pointer.moveTo(to);
      // Stopping before letting go leaves no fling, which would swallow the next tap.
      await page.waitForTimeout(200);
      await send(2, to);
    },
  };
  return pointer;
}
