export function rememberFocus(): () => void {
  const element = document.activeElement;
  return () => {
    const current = document.activeElement;
    const lost =
      current === document.body || !current?.checkVisibility({ visibilityProperty: true });
    if (lost && element instanceof HTMLElement) element.focus({ preventScroll: true });
  };
}
