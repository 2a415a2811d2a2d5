import type {ChecklistBag} from '../../models/handover';
import type {Section} from '../../models/section';
import {groupBy} from '../../services/groupBy';
import {useLocalization} from '../../state/contexts';
import {Button} from '../generic/Button';
import {ListRow} from '../generic/ListRow';
import {Sheet} from '../generic/Sheet';
import {SheetRows} from '../generic/SheetRows';
import {describeAmount, sumItems} from './itemAmounts';
import type {ChecklistSelection} from './useChecklistSelection';

interface SectionSelectionSheetProps {
  sections: Section[];
  readyBags: ChecklistBag[];
  selection: ChecklistSelection;
  onDismiss(): void;
}

export function SectionSelectionSheet({
  sections,
  readyBags,
  selection,
  onDismiss,
}: SectionSelectionSheetProps) {
  const localization = useLocalization();
  const {t} = localization;
  const bagsBySection = groupBy(readyBags, bag => bag.sectionId);
  const groups = sections
    .map(section => ({
      section,
      bags: bagsBySection.get(section.id) ?? [],
    }))
    .filter(group => group.bags.length > 0);

  return (
    <Sheet
      title={t('handover.bySectionTitle')}
      message={t('handover.bySectionMessage')}
      onDismiss={onDismiss}
      footer={
        <Button
          label={t('common.done')}
          detail={describeAmount(localization, selection.amount)}
          onPress={onDismiss}
        />
      }>
      <SheetRows
        rows={groups}
        renderRow={({section, bags}, position) => {
          const isChecked = bags.every(selection.hasItem);
          const amount = sumItems(
            {bags, hazards: []},
            selection.amount.weight.unit,
          );
          return (
            <ListRow
              title={section.name}
              subtitle={describeAmount(localization, amount)}
              isChecked={isChecked}
              position={position}
              onPress={() => selection.setSelected('bagIds', bags, !isChecked)}
            />
          );
        }}
      />
      <Button
        variant="text"
        label={t('handover.clearSelection')}
        onPress={selection.clearSelection}
      />
    </Sheet>
  );
}
