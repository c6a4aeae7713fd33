import { useState, type ReactNode } from 'react';
import { CATALOGUE_MODES } from '../catalogue/catalogueModes';
import { readPreviewOptions, writePreviewOptions, type PreviewOptions } from './previewOptions';

const SWITCHES = [
  { name: 'isOffline', label: 'Offline' },
  { name: 'isMicrophoneDenied', label: 'Microphone denied' },
  { name: 'isDatabaseFailing', label: 'Database fails' },
  { name: 'isDatabasePaused', label: 'Database paused' },
  { name: 'hasSystemBars', label: 'Safe-area insets' },
] as const;

/** Shows the app in a phone-sized frame, beside controls for the simulated phone. */
export function DesktopFrame(): ReactNode {
  const [options, setOptions] = useState(readPreviewOptions);
  const [launch, setLaunch] = useState({ count: 0, url: `/${window.location.search}` });
  const relaunchApp = (url: string): void => setLaunch({ count: launch.count + 1, url });

  function updateOptions(changes: PreviewOptions): void {
    writePreviewOptions({ ...options, ...changes });
    setOptions(readPreviewOptions());
  }

  return (
    <div className="desktop">
      <iframe key={launch.count} src={launch.url} title="Akson" allow="microphone; autoplay" />
      <form>
        <h1>Preview controls</h1>
        {SWITCHES.map(({ name, label }) => (
          <label key={name}>
            {label}
            <input
              type="checkbox"
              checked={options[name] ?? false}
              onChange={event => updateOptions({ [name]: event.target.checked })}
            />
          </label>
        ))}
        <label>
          Catalogue
          <select
            value={options.catalogueMode ?? 'normal'}
            onChange={event =>
              updateOptions({
                catalogueMode: CATALOGUE_MODES.find(mode => mode === event.target.value),
              })
            }
          >
            {['normal', ...CATALOGUE_MODES].map(mode => (
              <option key={mode}>{mode}</option>
            ))}
          </select>
        </label>
        <button type="button" onClick={() => relaunchApp('/')}>
          Restart the app
        </button>
        <button type="button" onClick={() => relaunchApp('/?reset=sample')}>
          Load a sample learner
        </button>
        <button type="button" onClick={() => relaunchApp('/?reset=empty')}>
          Fresh install
        </button>
      </form>
    </div>
  );
}
