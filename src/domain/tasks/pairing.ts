import type { TaskLine } from './task';

export type Pairable = Pick<TaskLine, 'text' | 'done' | 'dueDate' | 'lineIndex'>;

/** The pairs found so far between two versions of a note's tasks, by position in each. */
export class Pairing {
  /** For each new task, the position of its old one. */
  readonly oldOf: (number | null)[];
  private readonly taken: boolean[];

  constructor(
    readonly before: readonly Pairable[],
    readonly after: readonly Pairable[],
  ) {
    this.oldOf = after.map(() => null);
    this.taken = before.map(() => false);
  }

  isFreeOld(old: number): boolean {
    return this.taken[old] === false;
  }

  isFreeNew(next: number): boolean {
    return this.oldOf[next] === null;
  }

  /** Pairs the two, unless either has a pair already. */
  join(old: number, next: number): void {
    if (!this.isFreeOld(old) || !this.isFreeNew(next)) return;
    this.oldOf[next] = old;
    this.taken[old] = true;
  }

  freeOld(): number[] {
    return [...this.before.keys()].filter((old) => this.isFreeOld(old));
  }

  freeNew(): number[] {
    return [...this.after.keys()].filter((next) => this.isFreeNew(next));
  }

  /** The old position of a new task, counting the two ends of the note as paired. */
  anchorOf(next: number): number | null {
    if (next < 0) return -1;
    return next >= this.after.length ? this.before.length : this.oldOf[next]!;
  }
}
