import {useWatch, type Control} from 'react-hook-form';
import {useWindowDimensions} from 'react-native';
import type * as z from 'zod';

import type {EventInput, eventInputSchema} from '../../models/event';
import {useLocalization} from '../../state/contexts';
import {useRepositoryQuery} from '../../state/queries';
import {Chip} from '../generic/Chip';
import {ChipScroller} from '../generic/ChipScroller';

const MAX_SUGGESTION_COUNT = 8;
/** A long place wraps, so that the next chip stays in view. */
const MAX_CHIP_WIDTH_FRACTION = 0.7;

interface PlaceSuggestionsProps {
  control: Control<z.input<typeof eventInputSchema>, unknown, EventInput>;
  onSelect(place: string): void;
}

/** Earlier places that contain the typed words, so that a beach keeps one spelling. */
export function PlaceSuggestions({control, onSelect}: PlaceSuggestionsProps) {
  const {t} = useLocalization();
  const {width} = useWindowDimensions();
  const text = useWatch({control, name: 'place'}) ?? '';
  const query = useRepositoryQuery(['placeSuggestions', text], repository =>
    repository.listPlaceSuggestions(text, MAX_SUGGESTION_COUNT),
  );
  const places = query.data?.filter(place => place !== text.trim()) ?? [];
  if (places.length === 0) {
    return null;
  }
  return (
    <ChipScroller role="group" label={t('events.earlierPlaces')}>
      {places.map(place => (
        <Chip
          key={place}
          icon="history"
          label={place}
          maxLineCount={2}
          onPress={() => onSelect(place)}
          style={{maxWidth: width * MAX_CHIP_WIDTH_FRACTION}}
        />
      ))}
    </ChipScroller>
  );
}
