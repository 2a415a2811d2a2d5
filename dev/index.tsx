import {createRoot} from 'react-dom/client';

import {ControlPanel} from './preview/ControlPanel';
import {getOption} from './preview/options';

const WIDE_WINDOW_QUERY = '(min-width: 760px) and (min-height: 500px)';

const root = createRoot(document.getElementById('root')!);

if (matchMedia(WIDE_WINDOW_QUERY).matches && getOption('appOnly') !== '1') {
  root.render(<ControlPanel />);
} else {
  import('./preview/startApp').then(({startApp}) => startApp(root));
}
