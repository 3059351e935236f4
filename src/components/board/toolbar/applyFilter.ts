import type { BoardFilter } from '../../../domain/board/boardFilter';
import { changeFilter } from '../../../store/boardStore';
import { scrollColumnsToTop } from '../list/scrollers';

/** A new filter's results are read from the top. */
export function applyFilter(changes: Partial<BoardFilter>): void {
  changeFilter(changes);
  scrollColumnsToTop();
}
