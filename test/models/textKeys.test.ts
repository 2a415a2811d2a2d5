import {toLabelKey, toSearchKey} from '../../models/textKeys';

test('a label key keeps accents apart', () => {
  expect(toLabelKey('Ä-1')).not.toBe(toLabelKey('A-1'));
});

test.each([
  ['Tràigh  Mhòr ', 'traigh mhor'],
  ['Straße', 'strasse'],
  ['Nord\u00adstrand', 'nordstrand'],
  ['Ærø', 'aero'],
  ['İzmir', 'izmir'],
  ['L’Anse\nNord', "l'anse nord"],
  ['100% 🐢_', '100% 🐢_'],
])('the search key of %p is %p', (text, expectedKey) => {
  expect(toSearchKey(text)).toBe(expectedKey);
});
