import {useRef} from 'react';

import {openBrowserStore} from '../standIns/browserStore';
import {getOption, setOption, type PreviewOptions} from './options';

interface Control {
  name: keyof PreviewOptions;
  label: string;
  choices: [value: string, label: string][];
}

const CONTROLS: Control[] = [
  {
    name: 'camera',
    label: 'Camera',
    choices: [
      ['', 'Allowed'],
      ['denied', 'Denied'],
      ['unavailable', 'No camera'],
    ],
  },
  {
    name: 'storage',
    label: 'File storage',
    choices: [
      ['', 'Available'],
      ['full', 'Full'],
      ['paused', 'Saving a photo waits'],
      ['missingPhoto', 'A photo is missing'],
      ['unreadablePhotos', 'Photos do not load'],
    ],
  },
  {
    name: 'database',
    label: 'Database',
    choices: [
      ['', 'Working'],
      ['slowReads', 'Slow reads'],
      ['failedReads', 'Reads fail'],
      ['failedWrites', 'Writes fail'],
      ['failedOpen', 'Does not open'],
    ],
  },
  {
    name: 'forms',
    label: 'New forms',
    choices: [
      ['', 'Working'],
      ['renderError', 'Crash'],
    ],
  },
  {
    name: 'fontScale',
    label: 'Text size',
    choices: [
      ['', '100%'],
      ['1.3', '130%'],
      ['2', '200%'],
    ],
  },
];

function getAppUrl(): string {
  const url = new URL(location.href);
  url.searchParams.set('appOnly', '1');
  return url.href;
}

function loadSampleData(): void {
  setOption(window, 'sampleData', '1');
  location.reload();
}

async function eraseData(): Promise<void> {
  const store = await openBrowserStore();
  await store.deleteAll();
  setOption(window, 'sampleData', '');
  location.reload();
}

/** The app runs in an iframe, so that it measures a phone-sized window. */
export function ControlPanel() {
  const frameRef = useRef<HTMLIFrameElement>(null);

  function changeOption(name: keyof PreviewOptions, value: string) {
    setOption(window, name, value);
    setOption(frameRef.current!.contentWindow!, name, value);
    if (name === 'fontScale' || value === 'failedOpen') {
      location.reload();
    }
  }

  return (
    <main className="preview">
      <iframe ref={frameRef} title="Strandline" src={getAppUrl()} />
      <aside>
        <h1>Strandline preview</h1>
        <p>Data stays in this browser. Escape acts as the Back button.</p>
        <button onClick={loadSampleData}>Load sample cleanups</button>
        <button onClick={eraseData}>Erase all data</button>
        {CONTROLS.map(({name, label, choices}) => (
          <label key={name}>
            {label}
            <select
              defaultValue={getOption(name) ?? ''}
              onChange={event => changeOption(name, event.target.value)}>
              {choices.map(([value, valueLabel]) => (
                <option key={value} value={value}>
                  {valueLabel}
                </option>
              ))}
            </select>
          </label>
        ))}
        <a href="?appOnly=1">Fill the window with the app</a>
      </aside>
    </main>
  );
}
