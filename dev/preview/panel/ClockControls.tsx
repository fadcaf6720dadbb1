import type {ReactElement} from 'react';
import type {StandIns} from '../../standins';

export function ClockControls({
  standIns: {clock, lifecycle},
}: {
  standIns: StandIns;
}): ReactElement {
  const zones = new Set([
    clock.timeZone(),
    ...Intl.supportedValuesOf('timeZone'),
  ]);
  return (
    <section>
      <h2>Clock</h2>
      <label>
        Browser’s local time
        <input
          type="datetime-local"
          onChange={({target}) => {
            clock.set(target.value ? Date.parse(target.value) : Date.now());
            lifecycle.foreground();
          }}
        />
      </label>
      <label>
        Phone’s zone
        <select
          defaultValue={clock.timeZone()}
          onChange={({target}) => {
            clock.setTimeZone(target.value);
            lifecycle.foreground();
          }}
        >
          {[...zones].map(zone => (
            <option key={zone}>{zone}</option>
          ))}
        </select>
      </label>
    </section>
  );
}
