import type { TodaySnapshot } from '../../domain/widgets/todaySnapshot';

// The desktop has no widgets. Each phone has an index file of its own.

/** Called before the app renders, since Android may start it only to draw a widget. */
export function registerWidgets(): void {}

export async function showOnWidgets(_snapshots: TodaySnapshot[]): Promise<void> {}
