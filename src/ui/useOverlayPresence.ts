import { useEffect, useRef, useState } from 'react';

/** Duration of an overlay's opening and closing animations. */
export const OVERLAY_TRANSITION_MS = 240;

interface OverlayPresence<Props> {
  /** True while the overlay is visible or closing. */
  isMounted: boolean;
  /** Increases with each opening. As a `key`, it gives each opening fresh state. */
  openCount: number;
  /** The props of the last visible render, so that content does not change while closing. */
  visibleProps: Props;
}

/** Keeps an overlay mounted for its closing animation. */
export function useOverlayPresence<Props extends { isVisible: boolean }>(
  props: Props,
): OverlayPresence<Props> {
  const { isVisible } = props;
  const [state, setState] = useState({ isVisible, isClosing: false, openCount: 0 });
  const visiblePropsRef = useRef(props);

  if (state.isVisible !== isVisible) {
    setState({ isVisible, isClosing: !isVisible, openCount: state.openCount + Number(isVisible) });
  }

  useEffect(() => {
    if (isVisible) {
      visiblePropsRef.current = props;
    }
  });

  // A timeout, unlike an animation callback, also fires when the opening was interrupted.
  useEffect(() => {
    if (!state.isClosing) {
      return;
    }
    const timeoutId = setTimeout(
      () => setState(current => ({ ...current, isClosing: false })),
      OVERLAY_TRANSITION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [state.isClosing]);

  return {
    isMounted: isVisible || state.isClosing,
    openCount: state.openCount,
    visibleProps: isVisible ? props : visiblePropsRef.current,
  };
}
