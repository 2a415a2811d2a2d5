import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {MAX_CONTENT_WIDTH, SCREEN_MARGIN} from '../../stylesheets/metrics';
import {Chip} from '../generic/Chip';
import type {IconName} from '../generic/Icon';

const GAP = 8;
const MIN_TILE_WIDTH = 74;
/** Approximate width of one character of a tile label, at font scale 1. */
const CHARACTER_WIDTH = 7.2;

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  disabled?: boolean;
}

export interface ChoiceGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  choices: Choice<Value>[];
  /** `tile` is a grid of equal tiles; `inline` chips wrap like text. */
  layout?: 'inline' | 'tile';
  /** The horizontal padding of an enclosing card, which narrows the tiles. */
  inset?: number;
  value: Value;
  onChange(value: Value): void;
}

/** Picks the column count at which the longest word of any label fits. */
function useTileWidth(labels: string[], inset: number): `${number}%` {
  const {width, fontScale} = useWindowDimensions();
  const rowWidth =
    Math.min(width, MAX_CONTENT_WIDTH) - 2 * (SCREEN_MARGIN + inset) + GAP;
  const words = labels.flatMap(label => label.split(/\s/));
  const longestWordLength = Math.max(...words.map(word => word.length));
  const tileWidth = Math.max(
    MIN_TILE_WIDTH,
    longestWordLength * CHARACTER_WIDTH * fontScale + GAP,
  );
  const maxColumnCount = Math.floor(rowWidth / (tileWidth + GAP));
  const rowCount = Math.ceil(labels.length / Math.max(1, maxColumnCount));
  const columnCount = Math.ceil(labels.length / rowCount);
  // Rounded down, so that floating-point error cannot wrap a full row.
  return `${Math.floor(10_000 / columnCount) / 100}%`;
}

export function ChoiceGroup<Value>({
  label,
  choices,
  layout = 'inline',
  inset = 0,
  value,
  onChange,
}: ChoiceGroupProps<Value>) {
  const tileWidth = useTileWidth(
    choices.map(choice => choice.label),
    inset,
  );
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map(choice => (
        <View
          key={String(choice.value)}
          style={[
            styles.cell,
            layout === 'tile' ? {width: tileWidth} : styles.inlineCell,
          ]}>
          <Chip
            role="radio"
            label={choice.label}
            icon={choice.icon ?? (choice.value === value ? 'check' : undefined)}
            layout={layout}
            isSelected={choice.value === value}
            disabled={choice.disabled}
            onPress={() => onChange(choice.value)}
            style={styles.chip}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2},
  cell: {maxWidth: '100%', padding: GAP / 2},
  inlineCell: {flexGrow: 1},
  chip: {flexGrow: 1},
});
