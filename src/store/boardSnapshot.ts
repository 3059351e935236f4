import type { BoardCard } from '../domain/board/boardCard';
import type { BoardFilter } from '../domain/board/boardFilter';
import { SHOWN_TEXT_LENGTH } from '../domain/board/boardWords';
import type { Column } from '../domain/board/columns';
import { preferences } from '../platform/preferences';

/** The board's settings and first screenful, which launch paints while the workspace loads. */
export interface BoardSnapshot {
  filter: BoardFilter;
  foldSubTasks: boolean;
  /** The title of the note being filtered on. */
  filterTitle: string | null;
  hiddenKeys: readonly string[];
  columns: readonly Column[];
}

/** Change the number when the shape changes. */
const KEY = 'board-1';
const CARDS_IN_VIEW = 14;
const COLUMNS_IN_VIEW = 10;

function abridged(card: BoardCard): BoardCard {
  return {
    ...card,
    task: { ...card.task, text: card.task.text.slice(0, SHOWN_TEXT_LENGTH) },
    parentText: card.parentText?.slice(0, SHOWN_TEXT_LENGTH) ?? null,
    inside: [],
    searchText: '',
  };
}

// The snapshot only saves time, so the board goes on without it if it cannot be read or written.

export async function readSnapshot(): Promise<BoardSnapshot | null> {
  try {
    return JSON.parse((await preferences.getItem(KEY)) ?? 'null');
  } catch {
    return null;
  }
}

export function writeSnapshot(board: BoardSnapshot): void {
  const { filter, foldSubTasks, filterTitle, hiddenKeys } = board;
  const columns = board.columns.map((column, index) => ({
    ...column,
    cards: column.cards.slice(0, index < COLUMNS_IN_VIEW ? CARDS_IN_VIEW : 0).map(abridged),
  }));
  const snapshot: BoardSnapshot = { filter, foldSubTasks, filterTitle, hiddenKeys, columns };
  preferences.setItem(KEY, JSON.stringify(snapshot)).catch(() => {});
}
