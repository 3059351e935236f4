import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { useLayout } from '../../hooks/useLayout';
import { useMessage } from '../../store/messages';
import { space } from '../../theme/metrics';
import { KeyboardStickyView } from '../input';
import { Snackbar } from './Snackbar';

/** Clears the tab bar and the editor's toolbar. */
const PHONE_LIFT = 76;

/** Each open dialog's host, innermost last, with the message that was showing when it opened. */
const useDialogHosts = create<{ id: string; earlier?: number }[]>(() => []);

function addHost(id: string) {
  const earlier = useMessage.getState().message?.id;
  useDialogHosts.setState((hosts) => [...hosts, { id, earlier }], true);
  return () => useDialogHosts.setState((hosts) => hosts.filter((host) => host.id !== id), true);
}

/** Shows the snackbar. A dialog covers the app's host, so each has one of its own, at the top. */
export function MessageHost({ inDialog = false }: { inDialog?: boolean }) {
  const id = useId();
  const insets = useSafeAreaInsets();
  const lift = useLayout() === 'phone' ? PHONE_LIFT : space.xl;
  const message = useMessage((state) => state.message);
  const owner = useDialogHosts(
    (hosts) => hosts.findLast((host) => host.earlier !== message?.id)?.id,
  );
  useEffect(() => (inDialog ? addHost(id) : undefined), [inDialog, id]);

  const Host = inDialog ? View : KeyboardStickyView;
  const edge = inDialog ? { top: insets.top + space.sm } : { bottom: insets.bottom + lift };
  return (
    <Host aria-live="polite" style={[styles.host, edge]}>
      {message && owner === (inDialog ? id : undefined) && (
        <Snackbar key={message.id} message={message} />
      )}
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
