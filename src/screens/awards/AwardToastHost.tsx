import { AWARD_DEFINITIONS } from '../../domain/awards';
import { useAppStore } from '../../hooks/useAppStore';
import { AwardToast } from './AwardToast';

/** Shows the pending awards one at a time, oldest first. */
export function AwardToastHost() {
  const code = useAppStore(state => state.pendingAwardCodes[0]);
  const dismissAwardToast = useAppStore(state => state.dismissAwardToast);
  const award = AWARD_DEFINITIONS.find(definition => definition.code === code);
  return award && <AwardToast key={award.code} award={award} onDismiss={dismissAwardToast} />;
}
