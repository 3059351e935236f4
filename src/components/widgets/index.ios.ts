import { createWidget } from 'expo-widgets';
import { dateOf, shiftDay } from '../../domain/dates/day';
import { TODAY_LINK } from '../../domain/shortcuts/shortcut';
import type { TodaySnapshot } from '../../domain/widgets/todaySnapshot';
import { widgetPage } from '../../domain/widgets/widgetPage';
import { darkPalette, lightPalette, type Palette } from '../../theme/palette';
import { IosTodayWidget, type IosWidgetProps } from './IosTodayWidget';

const widget = createWidget('TodayWidget', IosTodayWidget);

const coloursOf = ({ surface, onSurface, onSurfaceVariant, primary, error }: Palette) => {
  return { surface, onSurface, onSurfaceVariant, primary, error };
};

const propsOf = (snapshot?: TodaySnapshot): IosWidgetProps => ({
  short: widgetPage(snapshot, 4),
  tall: widgetPage(snapshot, 10),
  link: TODAY_LINK,
  light: coloursOf(lightPalette),
  dark: coloursOf(darkPalette),
});

/** Loading this module has already handed the layout to iOS. */
export function registerWidgets(): void {}

/** One entry at each midnight. The last stops an old day from staying on show. */
export async function showOnWidgets(snapshots: TodaySnapshot[]): Promise<void> {
  widget.updateTimeline([
    ...snapshots.map((snapshot) => ({ date: dateOf(snapshot.day), props: propsOf(snapshot) })),
    { date: dateOf(shiftDay(snapshots.at(-1)!.day, 1)), props: propsOf() },
  ]);
}
