import {StyleSheet} from 'react-native';

import {COLORS} from '../../../stylesheets/colors';
import {
  enterText,
  getInput,
  launchAtEvent,
  pressControl,
} from '../../support/app';
import {createActiveCleanup} from '../../support/testRepository';

/** WCAG's relative luminance of a `#RRGGBB` colour. */
function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map(hex => ((parseInt(hex, 16) / 255 + 0.055) / 1.055) ** 2.4);
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const values = colors.map(color => getLuminance(color) + 0.05);
  return Math.max(...values) / Math.min(...values);
}

function getFontSize(label) {
  return StyleSheet.flatten(getInput(label).props.style).fontSize;
}

it.each(['light', 'dark'])(
  'keeps %s placeholders readable and distinct from typed text',
  scheme => {
    const {placeholder, surface, text} = COLORS[scheme];

    expect(getContrast(placeholder, surface)).toBeGreaterThanOrEqual(4.5);
    expect(getContrast(placeholder, text)).toBeGreaterThanOrEqual(3);
  },
);

it('shows a blank Count as a small hint, unlike a typed 1', async () => {
  const {services} = await createActiveCleanup();
  await launchAtEvent(services, 'Dangerous');
  await pressControl('Add dangerous item');
  const hintSize = getFontSize('Count');

  await enterText('Count', '1');

  expect(getInput('Count').props.placeholder).toBe('1 if left empty');
  expect(hintSize).toBeLessThan(getFontSize('Count') / 2);
});
