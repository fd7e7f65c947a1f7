import type { TimerSession } from '../../domain/schemas';
import { formatSessionClock } from '../../domain/timerReading';
import { useAppStore } from '../../hooks/useAppStore';
import { useSessionClockSelector } from '../../hooks/useSessionClock';
import type { AppTextProps } from '../../ui/AppText';
import { AppText } from '../../ui/AppText';

type SessionClockProps = Omit<AppTextProps, 'children'>;

/** The current session's clock, or nothing without a session. Its parent does not re-render. */
export function SessionClock(textProps: SessionClockProps) {
  const session = useAppStore(state => state.data.session);
  return session && <ClockText session={session} {...textProps} />;
}

function ClockText({ session, ...textProps }: SessionClockProps & { session: TimerSession }) {
  const clockText = useSessionClockSelector(session, clockSec =>
    formatSessionClock(session, clockSec),
  );
  return (
    <AppText variant="clockCaption" {...textProps}>
      {clockText}
    </AppText>
  );
}
