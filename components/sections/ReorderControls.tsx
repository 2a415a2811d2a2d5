import {StyleSheet, View} from 'react-native';

import type {Section} from '../../models/section';
import {useLocalization} from '../../state/contexts';
import {useAction} from '../../state/useAction';
import {BUTTON_HEIGHT} from '../../stylesheets/metrics';
import {Button} from '../generic/Button';
import {Chip} from '../generic/Chip';

interface ReorderControlsProps {
  /** The selected section. */
  section: Section;
  sectionCount: number;
  onMoved(sortOrder: number): void;
  onDone(): void;
}

/** The arrows stay in one position, so each tap moves the same section on. */
export function ReorderControls({
  section: {id, name, sortOrder},
  sectionCount,
  onMoved,
  onDone,
}: ReorderControlsProps) {
  const {t} = useLocalization();
  const runAction = useAction();

  async function moveSection(newSortOrder: number) {
    if (
      await runAction(repository => repository.moveSection(id, newSortOrder))
    ) {
      onMoved(newSortOrder);
    }
  }

  return (
    <View style={styles.row}>
      <Chip
        label=""
        icon="arrow-up"
        layout="tile"
        accessibilityLabel={t('sections.moveUp', {name})}
        disabled={sortOrder === 1}
        onPress={() => moveSection(sortOrder - 1)}
        style={styles.arrow}
      />
      <Chip
        label=""
        icon="arrow-down"
        layout="tile"
        accessibilityLabel={t('sections.moveDown', {name})}
        disabled={sortOrder === sectionCount}
        onPress={() => moveSection(sortOrder + 1)}
        style={styles.arrow}
      />
      <Button label={t('common.done')} onPress={onDone} style={styles.done} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 10},
  arrow: {flexGrow: 1, minHeight: BUTTON_HEIGHT},
  done: {flexGrow: 1, flexShrink: 1},
});
