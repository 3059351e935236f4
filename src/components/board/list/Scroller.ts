import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';
import { scrollToShow } from '../../../domain/board/rowLayout';

/** One scroll position. It outlives its ScrollView, so the board comes back as it was left. */
export class Scroller {
  position = 0;
  viewport = 0;
  private content = 0;
  private view: ScrollView | null = null;
  /** Where a run of `scrollBy` has got to. Phones report positions a few frames late. */
  private aim: number | null = null;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly axis: 'x' | 'y') {}

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** What ties a ScrollView to this position. */
  readonly props = {
    ref: (view: ScrollView | null) => {
      this.view = view;
      this.restore();
    },
    scrollEventThrottle: 1,
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
      // A screen that is hidden behind another has no size and reports a position of 0.
      if (nativeEvent.layoutMeasurement?.width !== 0)
        this.moved(nativeEvent.contentOffset[this.axis]);
    },
    onLayout: ({ nativeEvent }: { nativeEvent: { layout: { width: number; height: number } } }) => {
      const size = this.axis === 'x' ? nativeEvent.layout.width : nativeEvent.layout.height;
      if (size === 0) return;
      this.viewport = size;
      this.restore();
      this.refresh();
    },
  };

  setContent(size: number): void {
    this.content = size;
  }

  /** Tells the listeners to work out again what is in view. */
  refresh(): void {
    this.listeners.forEach((listener) => listener());
  }

  scrollTo(position: number, animated = false): void {
    const to = this.within(position);
    this.view?.scrollTo({ [this.axis]: to, animated });
    if (!animated) this.moved(to);
  }

  /** One step of a continuous scroll, which a step of 0 ends. Returns how far it could go. */
  scrollBy(step: number): number {
    const from = this.aim ?? this.position;
    this.aim = step === 0 ? null : this.within(from + step);
    if (this.aim !== null && this.aim !== this.position) this.scrollTo(this.aim);
    return Math.abs((this.aim ?? from) - from);
  }

  show(start: number, end: number, animated = false): void {
    if (this.viewport === 0) return;
    const to = scrollToShow(start, end, this.position, this.viewport);
    if (to !== this.position) this.scrollTo(to, animated);
  }

  private within(position: number): number {
    return Math.max(0, Math.min(position, this.content - this.viewport));
  }

  private restore(): void {
    if (this.position > 0) this.view?.scrollTo({ [this.axis]: this.position, animated: false });
  }

  private moved(position: number): void {
    this.position = position;
    this.refresh();
  }
}
