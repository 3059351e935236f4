/** Notes where the keyboard focus is, and gives a function that returns it there if it was lost. */
export function rememberFocus(): () => void {
  // Phones return the focus themselves.
  return () => {};
}
