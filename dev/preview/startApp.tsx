import type {Root} from 'react-dom/client';

import {App} from '../../App';
import {loadSampleData} from '../sampleData';
import {createBrowserServices} from '../standIns/browserServices';
import {emulateFontScale} from './fontScale';
import {getOption} from './options';
import {addSimulatedFaults} from './simulatedFaults';

export async function startApp(root: Root): Promise<void> {
  const [services] = await Promise.all([
    createBrowserServices(),
    ...[...document.fonts].map(font => font.load()),
  ]);
  if (getOption('sampleData') === '1') {
    await loadSampleData(services);
  }
  const fontScale = Number(getOption('fontScale'));
  if (fontScale > 0) {
    emulateFontScale(fontScale);
  }
  root.render(<App services={addSimulatedFaults(services)} />);
}
