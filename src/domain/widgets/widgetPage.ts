import type { TodaySnapshot, WidgetRow } from './todaySnapshot';

export interface WidgetPage {
  heading: string;
  summary: string;
  rows: WidgetRow[];
}

/** A snapshot cut to `room` rows, which tasks and habits share. Without one, a widget says so. */
export function widgetPage(snapshot: TodaySnapshot | undefined, room: number): WidgetPage {
  if (!snapshot) return { heading: 'Today', summary: 'Open the app to update', rows: [] };
  const { heading, summary, tasks, habits } = snapshot;
  const taskRows = tasks.slice(0, Math.max(Math.ceil(room / 2), room - habits.length));
  return { heading, summary, rows: [...taskRows, ...habits.slice(0, room - taskRows.length)] };
}
