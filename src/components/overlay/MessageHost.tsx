import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout';
import { useMessage } from '../../store/messages';
import { space } from '../../theme/metrics';
import { KeyboardStickyView } from '../input';
import { useOpenOverlays } from './openOverlays';
import { Snackbar } from './Snackbar';

/** Clears the tab bar and the editor's toolbar. */
const PHONE_LIFT = 76;

/** Shows the snackbar. An overlay covers the app's host, so each has one of its own, at the top. */
export function MessageHost({ overlayId }: { overlayId?: string }) {
  const insets = useSafeAreaInsets();
  const lift = useLayout() === 'phone' ? PHONE_LIFT : space.xl;
  const message = useMessage((state) => state.message);
  const owner = useOpenOverlays(
    (open) => open.findLast((each) => each.earlierMessage !== message?.id)?.id,
  );

  const Host = overlayId ? View : KeyboardStickyView;
  const edge = overlayId ? { top: insets.top + space.sm } : { bottom: insets.bottom + lift };
  return (
    <Host aria-live="polite" style={[styles.host, edge]}>
      {message && owner === overlayId && <Snackbar key={message.id} message={message} />}
    </Host>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
