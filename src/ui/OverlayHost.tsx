import {
  createContext,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

interface OverlayStack {
  isActive: boolean;
  /** Ids of the open overlays, from bottom to top. */
  overlayIds: string[];
  setOverlayIds: Dispatch<SetStateAction<string[]>>;
}

interface OverlayHostProps {
  /** False while another screen covers this one, whose overlays then ignore the back button. */
  isActive?: boolean;
  children: ReactNode;
}

const OverlayStackContext = createContext<OverlayStack | null>(null);

/**
 * Draws the sheets and dialogs of its children, and hides the children from screen readers while
 * one is open. Mount one per stack screen, because an iOS modal covers a host at the root.
 */
export function OverlayHost({ isActive = true, children }: OverlayHostProps) {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  const stack = useMemo(() => ({ isActive, overlayIds, setOverlayIds }), [isActive, overlayIds]);
  return (
    <OverlayStackContext value={stack}>
      <Portal.Host>
        <View aria-hidden={overlayIds.length > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </OverlayStackContext>
  );
}

function useOverlayStack(): OverlayStack {
  const stack = useContext(OverlayStackContext);
  if (!stack) {
    throw new Error('useOverlayStack must be called inside OverlayHost');
  }
  return stack;
}

export function useIsHostActive(): boolean {
  return useOverlayStack().isActive;
}

/** Returns whether a sheet or dialog covers the host's children. */
export function useHasOverlay(): boolean {
  return useOverlayStack().overlayIds.length > 0;
}

/** Adds the caller to the host's stack while `isVisible`, and returns whether it is on top. */
export function useIsTopOverlay(isVisible: boolean): boolean {
  const { isActive, overlayIds, setOverlayIds } = useOverlayStack();
  const overlayId = useId();

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    setOverlayIds(ids => [...ids, overlayId]);
    return () => setOverlayIds(ids => ids.filter(id => id !== overlayId));
  }, [isVisible, overlayId, setOverlayIds]);

  return isActive && isVisible && overlayIds[overlayIds.length - 1] === overlayId;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
