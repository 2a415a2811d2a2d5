import {isolateText} from '../../translation/bidirectionalText';
import {joinDetails} from '../../translation/recordText';
import {createTestLocalization} from '../export/exportFixtures';

test('leaves left-to-right text unchanged', () => {
  expect(isolateText('Tràigh 海岸 🐚')).toBe('Tràigh 海岸 🐚');
});

test('isolates each line of right-to-left text', () => {
  expect(isolateText('بلدية\nעירייה')).toBe(
    '\u2068بلدية\u2069\n\u2068עירייה\u2069',
  );
});

test('isolates a part of a detail line', () => {
  expect(joinDetails('بلدية', '18 Apr')).toBe('\u2068بلدية\u2069 · 18 Apr');
});

test('isolates an interpolated value', () => {
  const {t} = createTestLocalization();
  expect(t('common.itemLeft', {item: 'كيس'})).toBe(
    '\u2068كيس\u2069 left uncollected',
  );
});
