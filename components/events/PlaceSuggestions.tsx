import {useWatch, type Control} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import type * as z from 'zod';

import type {EventInput, eventInputSchema} from '../../models/event';
import {useLocalization} from '../../state/contexts';
import {useRepositoryQuery} from '../../state/queries';
import {Chip} from '../generic/Chip';

const MAX_SUGGESTION_COUNT = 4;

interface PlaceSuggestionsProps {
  control: Control<z.input<typeof eventInputSchema>, unknown, EventInput>;
  onSelect(place: string): void;
}

/** Earlier places that contain the typed words, so that a beach keeps one spelling. */
export function PlaceSuggestions({control, onSelect}: PlaceSuggestionsProps) {
  const {t} = useLocalization();
  const text = useWatch({control, name: 'place'}) ?? '';
  const query = useRepositoryQuery(['placeSuggestions', text], repository =>
    repository.listPlaceSuggestions(text, MAX_SUGGESTION_COUNT),
  );
  const places = query.data?.filter(place => place !== text.trim()) ?? [];
  if (places.length === 0) {
    return null;
  }
  return (
    <View
      role="group"
      aria-label={t('events.earlierPlaces')}
      style={styles.chips}>
      {places.map(place => (
        <Chip
          key={place}
          icon="history"
          label={place}
          onPress={() => onSelect(place)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
});
