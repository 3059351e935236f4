import { radius, space, TOUCH_TARGET } from '../../../theme/metrics';
import { darkPalette, lightPalette, type Palette } from '../../../theme/palette';
import { CARD_PADDING } from './cardStyles';

const colour = (role: Exclude<keyof Palette, 'stages'>) =>
  `light-dark(${lightPalette[role]}, ${darkPalette[role]})`;

const { paddingTop, paddingRight, paddingBottom, paddingLeft } = CARD_PADDING;

// The styles of cardParts.web and Sliding.web. They match those of their phone twins.
// A contained row keeps its paint while the list scrolls or its neighbours come and go.
document.head.appendChild(document.createElement('style')).textContent = `
.card-row { list-style: none; box-sizing: border-box; padding: ${space.xs}px ${space.sm}px; contain: content }
.card {
  position: relative; display: flex; flex-direction: column; cursor: pointer;
  padding: ${paddingTop}px ${paddingRight}px ${paddingBottom}px ${paddingLeft}px;
  border: 1px solid ${colour('outlineVariant')}; border-radius: ${radius.md}px; background: ${colour('surface')};
}
.card:active { border-color: ${colour('outline')} }
.card.card-lit { border-color: ${colour('primary')} }
.card-selected { background: ${colour('primaryContainer')} }
.card:focus-visible, .card :focus-visible { outline: 2px solid ${colour('primary')}; outline-offset: -1px }
.card-control, .card-source { all: unset; box-sizing: border-box; cursor: pointer }
.card-control {
  position: absolute; top: 0; z-index: 1; width: ${TOUCH_TARGET}px; height: ${TOUCH_TARGET}px; border-radius: 50%;
}
.card-control:active { background: ${colour('pressed')} }
.card-control::before, .card-box[aria-checked=true]::after { content: ''; position: absolute; box-sizing: border-box }
.card-box { left: 0 }
.card-box::before { inset: 12px; border: 2px solid ${colour('outline')}; border-radius: 6px }
.card-box[aria-checked=true]::before { border-color: ${colour('primary')}; background: ${colour('primary')} }
.card-box[aria-checked=true]::after {
  left: 19px; top: 15px; width: 6px; height: 11px; rotate: 45deg;
  border: solid ${colour('onPrimary')}; border-width: 0 2px 2px 0;
}
.card-menu { right: ${-space.xs}px; color: ${colour('onSurfaceVariant')} }
.card-menu::before {
  left: 21px; top: 20px; width: 3px; height: 3px; border-radius: 50%;
  background: currentColor; box-shadow: 0 -5px, 0 5px;
}
.card-facts { display: flex; flex-wrap: wrap; align-items: flex-start; gap: ${space.xs}px ${space.sm}px; margin-top: 6px }
.card-source {
  min-width: ${TOUCH_TARGET}px; max-width: 100%; padding: 4px 0 20px; margin: -4px 0 -20px;
  overflow: hidden; text-overflow: ellipsis; white-space: nowrap; color: ${colour('primary')};
  font: 500 12px/20px -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
}
.card-source:active { text-decoration: underline }
@media (hover: hover) {
  .card:hover:not(.card-lit) { border-color: ${colour('outline')} }
  .card-control:hover { background: ${colour('hovered')} }
  .card-source:hover { text-decoration: underline }
}`;
