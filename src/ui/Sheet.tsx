import type { ReactNode } from 'react';
import { Overlay } from './Overlay';
import { SheetHeader } from './SheetHeader';
import { SheetPanel } from './SheetPanel';
import { SheetScrollView } from './SheetScrollView';
import type { BadgeAppearance } from './TaskBadge';
import { useOverlayPresence } from './useOverlayPresence';

export interface SheetProps {
  isVisible: boolean;
  /** A request to close: a tap outside, a drag down or the back button. The parent may refuse it. */
  onDismiss: () => void;
  title?: string;
  subtitle?: string;
  badge?: BadgeAppearance;
  isTitleCentered?: boolean;
  /** False turns off the tap outside and the drag. The back button still calls `onDismiss`. */
  isDismissible?: boolean;
  /** Pass false when the content has its own vertical gesture, such as a picker wheel. */
  isContentDraggable?: boolean;
  /** Mounted anew at each opening, under `OverlayHost`: contexts inside the screen do not reach it. */
  children: ReactNode;
}

/** A bottom sheet as high as its children, which are 14 apart and scroll when they overflow. */
export function Sheet(props: SheetProps) {
  const { isMounted, openCount, visibleProps } = useOverlayPresence(props);
  if (!isMounted) {
    return null;
  }
  const { isVisible, onDismiss } = props;
  const {
    title,
    subtitle,
    badge,
    isTitleCentered,
    isDismissible = true,
    isContentDraggable = true,
    children,
  } = visibleProps;
  return (
    <Overlay key={openCount} isVisible={isVisible} label={title} onRequestClose={onDismiss}>
      <SheetPanel
        isVisible={isVisible}
        isDismissible={isDismissible}
        isContentDraggable={isContentDraggable}
        onDismiss={onDismiss}
      >
        <SheetScrollView>
          {title !== undefined && (
            <SheetHeader
              title={title}
              subtitle={subtitle}
              badge={badge}
              isCentered={isTitleCentered}
            />
          )}
          {children}
        </SheetScrollView>
      </SheetPanel>
    </Overlay>
  );
}
