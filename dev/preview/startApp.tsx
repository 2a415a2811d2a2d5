import type {Root} from 'react-dom/client';

import {App} from '../../App';
import {loadSampleData} from '../sampleData';
import {createBrowserServices} from '../standIns/browserServices';
import {emulateFontScale} from './fontScale';
import {getOption} from './options';
import {emulateBoxOnly} from './pointerEvents';
import {addSimulatedFaults} from './simulatedFaults';

export async function startApp(root: Root): Promise<void> {
  const [services] = await Promise.all([
    createBrowserServices(),
    ...[...document.fonts].map(font => font.load()),
  ]);
  const sampleData = getOption('sampleData');
  if (sampleData) {
    await loadSampleData(services, {hasLongNames: sampleData === 'longNames'});
  }
  const fontScale = Number(getOption('fontScale'));
  if (fontScale > 0) {
    emulateFontScale(fontScale);
  }
  emulateBoxOnly();
  root.render(<App services={addSimulatedFaults(services)} />);
}
