import { useSyncExternalStore, type ReactElement } from 'react';
import { analyticsLog } from '../analytics-log';

export function AnalyticsSection(): ReactElement {
  const events = useSyncExternalStore(analyticsLog.subscribe, analyticsLog.get);
  return (
    <fieldset>
      <legend>Analytics log</legend>
      {events.length === 0 ? (
        <p>No events. The app reports them only while sharing is on in its settings.</p>
      ) : (
        <ol>
          {events.map((event, index) => (
            <li key={index}>{JSON.stringify(event)}</li>
          ))}
        </ol>
      )}
    </fieldset>
  );
}
