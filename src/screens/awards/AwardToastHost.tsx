import { AWARD_DEFINITIONS } from '../../domain/awards';
import { useAppStore } from '../../hooks/useAppStore';
import { useHasOverlay } from '../../ui/OverlayHost';
import { AwardToast } from './AwardToast';

/** More pending awards than this, as after an import, share one toast. */
const MAX_QUEUED_TOAST_COUNT = 3;

/** Shows the pending awards one at a time, oldest first. They wait while a sheet covers them. */
export function AwardToastHost() {
  const pendingCodes = useAppStore(state => state.pendingAwardCodes);
  const dismissAwardToast = useAppStore(state => state.dismissAwardToast);
  const hasOverlay = useHasOverlay();
  const award = AWARD_DEFINITIONS.find(({ code }) => code === pendingCodes[0]);
  if (!award || hasOverlay) {
    return null;
  }
  if (pendingCodes.length > MAX_QUEUED_TOAST_COUNT) {
    return (
      <AwardToast
        key={pendingCodes.join()}
        code={award.code}
        label={`${pendingCodes.length} awards earned`}
        title="See them in Statistics"
        onDismiss={() => pendingCodes.forEach(code => dismissAwardToast(code))}
      />
    );
  }
  return (
    <AwardToast
      key={award.code}
      code={award.code}
      label="Award earned"
      title={award.title}
      onDismiss={() => dismissAwardToast(award.code)}
    />
  );
}
