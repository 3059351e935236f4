import { useLargeText, useLayout } from '../../../hooks/useLayout';
import { usePanels } from '../panels';

/** True when the bars above the board have room for icons but not for their words. */
export function useIsNarrow(): boolean {
  const layout = useLayout();
  const largeText = useLargeText();
  const besideDetail = usePanels((state) => state.detailId !== null);
  return layout === 'phone' || (layout === 'tablet' && (besideDetail || largeText));
}
