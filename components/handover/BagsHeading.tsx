import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ChecklistBag} from '../../models/handover';
import type {Section} from '../../models/section';
import {useLocalization} from '../../state/contexts';
import {TOUCH_TARGET_SIZE} from '../../stylesheets/metrics';
import {Button} from '../generic/Button';
import {GroupHeading} from '../generic/GroupHeading';
import {SectionSelectionSheet} from './SectionSelectionSheet';
import type {ChecklistSelection} from './useChecklistSelection';

interface BagsHeadingProps {
  bags: ChecklistBag[];
  sections: Section[];
  selection: ChecklistSelection;
}

/** With the buttons that select many bags, except those of undone handovers. */
export function BagsHeading({bags, sections, selection}: BagsHeadingProps) {
  const {t} = useLocalization();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const readyBags = bags.filter(
    bag => bag.status === 'filled' && bag.undoneHandoverId === null,
  );
  const canSelectMore = !readyBags.every(selection.hasItem);

  return (
    <>
      <GroupHeading
        title={t('handover.bags')}
        trailing={
          <View style={styles.buttons}>
            {readyBags.length > 1 && (
              <Button
                variant="text"
                label={t('handover.bySection')}
                onPress={() => setIsSheetOpen(true)}
              />
            )}
            {canSelectMore && (
              <Button
                variant="text"
                label={t('handover.selectAllReady')}
                onPress={() => selection.setSelected('bagIds', readyBags, true)}
              />
            )}
            {!canSelectMore && !selection.isEmpty && (
              <Button
                variant="text"
                label={t('handover.clearSelection')}
                onPress={selection.clearSelection}
              />
            )}
          </View>
        }
      />
      {isSheetOpen && (
        <SectionSelectionSheet
          sections={sections}
          readyBags={readyBags}
          selection={selection}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    minHeight: TOUCH_TARGET_SIZE,
    marginHorizontal: -10,
  },
});
