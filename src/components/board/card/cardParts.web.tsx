// Plain elements. A scroll draws a card every few frames, and four Pressables each do not fit in one.
import type { ReactNode, Ref, SyntheticEvent } from 'react';
import './cardCss.web';
import type { CardShellProps, ControlProps } from './cardParts';

/** Keeps an event from what lies around its target: a control's card, or a card's board. */
const only = (act: () => void) => (event: SyntheticEvent) => {
  event.stopPropagation();
  act();
};

export function CardShell({
  ref,
  label,
  tabIndex,
  selected,
  lit,
  children,
  ...on
}: CardShellProps) {
  return (
    <div
      ref={ref as Ref<HTMLDivElement>}
      data-testid="board-card"
      role="group"
      aria-label={label}
      tabIndex={tabIndex}
      className={`card${lit ? ' card-lit' : ''}${selected ? ' card-selected' : ''}`}
      onFocus={only(on.onFocus)}
      onClick={on.onPress}
      onContextMenu={(event) => {
        event.preventDefault();
        on.onContextMenu({ x: event.clientX, y: event.clientY });
      }}
    >
      {children}
    </div>
  );
}

interface TickProps extends Omit<ControlProps, 'onPress'> {
  checked: boolean;
  onChange: () => void;
}

export function CardTickBox({ checked, label, tabIndex, onChange }: TickProps) {
  return (
    <button
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      tabIndex={tabIndex}
      className="card-control card-box"
      onClick={only(onChange)}
    />
  );
}

export function CardMenuButton({ label, tabIndex, onPress }: ControlProps) {
  return (
    <button
      aria-label={label}
      aria-haspopup="menu"
      tabIndex={tabIndex}
      className="card-control card-menu"
      onClick={only(onPress)}
    />
  );
}

export function CardFacts({ children }: { children: ReactNode }) {
  return <div className="card-facts">{children}</div>;
}

export function SourceLink({ title, label, tabIndex, onPress }: ControlProps & { title: string }) {
  return (
    <button
      role="link"
      aria-label={label}
      tabIndex={tabIndex}
      className="card-source"
      onClick={only(onPress)}
    >
      {title}
    </button>
  );
}
