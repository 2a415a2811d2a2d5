import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {BagStatus} from '../../models/bag';
import type {ChecklistBag} from '../../models/handover';
import type {HazardRow, HazardStatus} from '../../models/hazard';
import type {ItemSelection} from '../../models/item';
import {useLocalization} from '../../state/contexts';
import {getHazardTitle, joinDetails} from '../../translation/recordText';
import {formatBagWeight} from '../../translation/totalsText';
import {AppText} from '../generic/AppText';
import {ListRow, type RowPosition} from '../generic/ListRow';
import {Pill} from '../generic/Pill';
import {useIsNarrow} from '../generic/useIsNarrow';
import {ItemStatusPill, NotSecuredPill} from '../records/StatusPills';

/** A longer title would wrap beside a pill. */
const MAX_SHORT_TITLE_LENGTH = 14;

export type SetItemSelected = (
  name: keyof ItemSelection,
  itemId: string,
  isSelected: boolean,
) => void;

interface ItemRowProps {
  position: RowPosition;
  isChecked: boolean;
  /** The recipient of the undone handover that the item belongs to. */
  formerRecipientName?: string;
}

interface SelectableRowProps extends ItemRowProps {
  setItemSelected: SetItemSelected;
}

interface ChecklistRowProps extends ItemRowProps {
  title: string;
  details: string;
  hasNotes: boolean;
  status: BagStatus | HazardStatus;
  onPress(): void;
  /** The weight, or what else needs attention. */
  children: ReactNode;
}

function ChecklistRow({
  details,
  hasNotes,
  status,
  formerRecipientName: name,
  children,
  ...rowProps
}: ChecklistRowProps) {
  const {t} = useLocalization();
  // A status on the title's line leaves the row's whole width to long texts.
  const isStatusOnTitleLine =
    useIsNarrow() ||
    hasNotes ||
    Boolean(name) ||
    rowProps.title.length > MAX_SHORT_TITLE_LENGTH;
  const statusView = (
    <View style={[styles.status, !isStatusOnTitleLine && styles.trailing]}>
      {status === 'left_uncollected' && <ItemStatusPill status={status} />}
      {children}
      {name && <Pill tone="neutral" label={t('handover.wasWith', {name})} />}
    </View>
  );
  return (
    <ListRow
      {...rowProps}
      isDense
      subtitle={
        <AppText variant="detail" color="secondaryText" numberOfLines={3}>
          {details}
        </AppText>
      }
      badge={isStatusOnTitleLine && statusView}
      trailing={!isStatusOnTitleLine && statusView}
    />
  );
}

function BagCheckbox({
  bag,
  sectionName,
  setItemSelected,
  ...rowProps
}: SelectableRowProps & {bag: ChecklistBag; sectionName?: string}) {
  const localization = useLocalization();
  const {t} = localization;
  const missingKey =
    bag.weight === null ? 'handover.needsWeighing' : 'handover.needsCounting';
  return (
    <ChecklistRow
      {...rowProps}
      title={bag.label}
      details={joinDetails(
        t(`wasteType.${bag.wasteType}`),
        sectionName,
        bag.notes,
      )}
      hasNotes={Boolean(bag.notes)}
      status={bag.status}
      onPress={() => setItemSelected('bagIds', bag.id, !rowProps.isChecked)}>
      {bag.status === 'open' && <Pill tone="warning" label={t(missingKey)} />}
      {bag.status === 'filled' && !rowProps.formerRecipientName && (
        <AppText variant="bodyStrong">
          {formatBagWeight(localization, bag)}
        </AppText>
      )}
    </ChecklistRow>
  );
}

function HazardCheckbox({
  hazard,
  setItemSelected,
  ...rowProps
}: SelectableRowProps & {hazard: HazardRow}) {
  const {t} = useLocalization();
  const notes = joinDetails(hazard.description, hazard.notes);
  return (
    <ChecklistRow
      {...rowProps}
      title={getHazardTitle(t, hazard)}
      details={joinDetails(hazard.sectionName, notes)}
      hasNotes={notes !== ''}
      status={hazard.status}
      onPress={() =>
        setItemSelected('hazardIds', hazard.id, !rowProps.isChecked)
      }>
      {!hazard.secured && <NotSecuredPill />}
    </ChecklistRow>
  );
}

// Memoized, so that a selection renders only the row that it changes.
export const ChecklistBagRow = memo(BagCheckbox);
export const ChecklistHazardRow = memo(HazardCheckbox);

const styles = StyleSheet.create({
  status: {flexDirection: 'row', flexWrap: 'wrap', gap: 4, maxWidth: '100%'},
  trailing: {justifyContent: 'flex-end'},
});
