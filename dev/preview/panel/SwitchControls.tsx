import type {ReactElement} from 'react';
import {useStore} from '../../../src/hooks/useStore';
import type {StandIns} from '../../standins';
import {SWITCH_VALUES, type Switches} from '../../standins/switches';

export function SwitchControls({standIns}: {standIns: StandIns}): ReactElement {
  const switches = useStore(standIns.switches);

  const flip = (name: keyof Switches, value: string): void => {
    const query = new URLSearchParams(
      Object.entries({...switches, [name]: value}).filter(([, set]) => set),
    );
    history.replaceState(null, '', `?${query}`);
    standIns.switches.set(Object.fromEntries(query));
    if (name !== 'heading') {
      // As on a phone, where these change while the app is away.
      standIns.lifecycle.foreground();
    }
  };

  return (
    <section>
      <h2>Switches</h2>
      <label>
        place
        <input
          placeholder="LAT,LNG"
          defaultValue={switches.place}
          onBlur={({target}) => flip('place', target.value)}
        />
      </label>
      <label>
        heading
        <input
          type="range"
          max={359}
          value={switches.heading ?? 0}
          onChange={({target}) => flip('heading', target.value)}
        />
      </label>
      {(Object.keys(SWITCH_VALUES) as (keyof typeof SWITCH_VALUES)[]).map(
        name => (
          <label key={name}>
            {name}
            <select
              value={switches[name] ?? ''}
              onChange={({target}) => flip(name, target.value)}
            >
              <option value="">normal</option>
              {SWITCH_VALUES[name].map(value => (
                <option key={value}>{value}</option>
              ))}
            </select>
          </label>
        ),
      )}
    </section>
  );
}
