import { useEffect, useReducer } from 'react';

import type { NotificationPermission } from '../../src/domain/notifications/notificationTypes';
import type { AppStore } from '../../src/store/storeTypes';
import type { PreviewServices } from '../createPreviewServices';
import { NotificationList } from './NotificationList';

/** Controls the parts of the simulated phone that are outside the app. */
export function PhonePanel({ services, store }: { services: PreviewServices; store: AppStore }) {
  const { notifier, lifecycle, storage } = services;
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => notifier.subscribe(rerender), [notifier]);
  useEffect(() => lifecycle.subscribe(rerender), [lifecycle]);

  /** On a phone, a permission changes in the system settings, so the app leaves and returns. */
  function changeSystemSetting(applyChange: () => void): void {
    lifecycle.setForeground(false);
    applyChange();
    lifecycle.setForeground(true);
  }

  function renderSwitch(label: string, isOn: boolean, onChange: (isOn: boolean) => void) {
    return (
      <label>
        {label}
        <input
          type="checkbox"
          checked={isOn}
          onChange={event => {
            onChange(event.target.checked);
            rerender();
          }}
        />
      </label>
    );
  }

  return (
    <>
      {!lifecycle.isForeground() && (
        <button className="background-cover" onClick={() => lifecycle.setForeground(true)}>
          Rondo is in the background. Click to return.
        </button>
      )}
      <h2>Simulated phone</h2>
      <label>
        Permission
        <select
          value={notifier.permission}
          onChange={({ target }) =>
            changeSystemSetting(() => {
              notifier.permission = target.value as NotificationPermission;
              // Android cannot tell a refusal from a prompt that was never shown; the app records it.
              store.getState().updateSettings({ notificationsAsked: target.value !== 'notAsked' });
            })
          }
        >
          <option value="granted">Granted</option>
          <option value="denied">Denied</option>
          <option value="notAsked">Not asked</option>
        </select>
      </label>
      {renderSwitch('Exact alarms', notifier.canScheduleExact, isOn =>
        changeSystemSetting(() => notifier.setExactAlarmAccess(isOn)),
      )}
      {renderSwitch('In background', !lifecycle.isForeground(), isOn =>
        lifecycle.setForeground(!isOn),
      )}
      {renderSwitch('Storage full', storage.shouldFailWrites, isOn => {
        storage.shouldFailWrites = isOn;
      })}
      <NotificationList services={services} />
      <nav aria-label="Data sets">
        <a href="/">My data</a>
        <a href="/?scenario=sample">Sample year</a>
        <a href="/?scenario=decade">Ten years</a>
      </nav>
    </>
  );
}
