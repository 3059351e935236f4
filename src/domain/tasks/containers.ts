import { columnAfter } from './lines';

/** An open quote, or an open list item as the width of its content's indent. */
export type Container = 'quote' | number;

const LIST_MARKER = /(?:[-*+]|\d{1,9}[.)])(?=[ \t\r\n]|$)/y;

/** Steps through the quote markers, list markers and indents at the start of each line. */
export class ContainerReader {
  offset = 0;
  private column = 0;
  /** The column at which the content of the innermost container read so far begins. */
  private origin = 0;

  constructor(private readonly text: string) {}

  startLine(offset: number): void {
    this.offset = this.text[offset] === '\ufeff' ? offset + 1 : offset;
    this.column = this.origin = 0;
    this.skipSpaces();
  }

  get indent(): number {
    return this.column - this.origin;
  }

  get blank(): boolean {
    const char = this.text[this.offset];
    return char === undefined || char === '\n' || char === '\r';
  }

  /** Steps into a container that an earlier line opened, if this line is still inside it. */
  enter(container: Container): boolean {
    if (container === 'quote') return this.readQuote();
    if (this.indent < container) return false;
    this.origin += container;
    return true;
  }

  /** Steps into the container that starts here, if one does. */
  open(): Container | null {
    if (this.readQuote()) return 'quote';
    LIST_MARKER.lastIndex = this.offset;
    if (!LIST_MARKER.test(this.text)) return null;
    const outer = this.origin;
    const markerEnd = (this.column += LIST_MARKER.lastIndex - this.offset);
    this.offset = LIST_MARKER.lastIndex;
    this.skipSpaces();
    this.origin = this.blank || this.column - markerEnd > 4 ? markerEnd + 1 : this.column;
    return this.origin - outer;
  }

  private readQuote(): boolean {
    if (this.text[this.offset] !== '>') return false;
    this.offset++;
    const markerEnd = ++this.column;
    this.skipSpaces();
    this.origin = this.column > markerEnd ? markerEnd + 1 : markerEnd;
    return true;
  }

  private skipSpaces(): void {
    for (let char; (char = this.text[this.offset]) === ' ' || char === '\t'; this.offset++) {
      this.column = columnAfter(char, this.column);
    }
  }
}
