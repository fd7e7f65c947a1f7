import { formatDate } from '../../src/domain/format';
import { TIMER_ACTION_LABELS } from '../../src/domain/notifications/notificationTypes';
import { toLocalDate, toLocalTime } from '../../src/domain/timeZones';
import type { PreviewServices } from '../createPreviewServices';

const MAX_DISPLAYED_COUNT = 3;

/** The fake notifier's notification shade, and its next pending trigger. */
export function NotificationList({ services: { notifier, clock } }: { services: PreviewServices }) {
  const pending = notifier.listPending().filter(({ dueMs }) => Number.isFinite(dueMs));
  const [next] = pending;
  const formatInstant = (epochMs: number) =>
    `${formatDate(toLocalDate(epochMs, clock.timeZone), 'shortWeekdayDayMonth')} ${toLocalTime(epochMs, clock.timeZone)}`;

  return (
    <>
      <h2>Notifications</h2>
      {notifier
        .listDisplayed()
        .slice(0, MAX_DISPLAYED_COUNT)
        .map(({ notification: { id, title, body }, actions }) => (
          <div key={id} className="notification">
            <button className="notification-text" onClick={() => void notifier.tap(id)}>
              <strong>{title}</strong>
              {body}
            </button>
            {actions.map(action => (
              <button
                key={action}
                aria-label={`Notification: ${TIMER_ACTION_LABELS[action]}`}
                onClick={() => void notifier.pressAction(id, action)}
              >
                {TIMER_ACTION_LABELS[action]}
              </button>
            ))}
          </div>
        ))}
      <p>
        {next
          ? `${pending.length} pending. Next: ${next.trigger.title}, ${formatInstant(next.dueMs)}`
          : 'None pending'}
      </p>
    </>
  );
}
