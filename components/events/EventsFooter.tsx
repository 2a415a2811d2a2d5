import {StyleSheet, View} from 'react-native';

import type {EventTotal} from '../../models/event';
import {useLocalization} from '../../state/contexts';
import {Button} from '../generic/Button';
import {EventListTotals} from './EventListTotals';

interface EventsFooterProps {
  /** Null gives the button the full width. */
  total: EventTotal | null;
  onCreate(): void;
}

export function EventsFooter({total, onCreate}: EventsFooterProps) {
  const {t} = useLocalization();
  return (
    <View style={total && styles.row}>
      {total && <EventListTotals total={total} />}
      <Button
        icon="plus"
        label={t('events.create')}
        onPress={onCreate}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 16,
  },
  button: {paddingHorizontal: 22},
});
