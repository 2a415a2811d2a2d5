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
import {ItemStatusPill, NotSecuredPill} from '../records/StatusPills';

export type SetItemSelected = (
  name: keyof ItemSelection,
  itemId: string,
  isSelected: boolean,
) => void;

interface ChecklistRowProps {
  position: RowPosition;
  isChecked: boolean;
  /** The recipient of the undone handover that the item belongs to. */
  formerRecipientName?: string;
  setItemSelected: SetItemSelected;
}

interface RowStatusProps extends Pick<
  ChecklistRowProps,
  'formerRecipientName'
> {
  status: BagStatus | HazardStatus;
  /** The weight, or what else needs attention. */
  children: ReactNode;
}

/** On the title's line, which leaves the row's whole width to the notes. */
function RowStatus({
  status,
  formerRecipientName: name,
  children,
}: RowStatusProps) {
  const {t} = useLocalization();
  return (
    <View style={styles.status}>
      {status === 'left_uncollected' && <ItemStatusPill status={status} />}
      {children}
      {name && <Pill tone="neutral" label={t('handover.wasWith', {name})} />}
    </View>
  );
}

function RowDetails({text}: {text: string}) {
  return (
    <AppText variant="detail" color="secondaryText" numberOfLines={2}>
      {text}
    </AppText>
  );
}

function BagCheckbox({
  bag,
  sectionName,
  formerRecipientName,
  setItemSelected,
  ...rowProps
}: ChecklistRowProps & {bag: ChecklistBag; sectionName?: string}) {
  const localization = useLocalization();
  const {t} = localization;
  const missingKey =
    bag.weight === null ? 'handover.needsWeighing' : 'handover.needsCounting';
  return (
    <ListRow
      {...rowProps}
      isDense
      title={bag.label}
      subtitle={
        <RowDetails
          text={joinDetails(
            t(`wasteType.${bag.wasteType}`),
            sectionName,
            bag.notes,
          )}
        />
      }
      badge={
        <RowStatus
          status={bag.status}
          formerRecipientName={formerRecipientName}>
          {bag.status === 'open' && (
            <Pill tone="warning" label={t(missingKey)} />
          )}
          {bag.status === 'filled' && !formerRecipientName && (
            <AppText variant="bodyStrong">
              {formatBagWeight(localization, bag)}
            </AppText>
          )}
        </RowStatus>
      }
      onPress={() => setItemSelected('bagIds', bag.id, !rowProps.isChecked)}
    />
  );
}

function HazardCheckbox({
  hazard,
  formerRecipientName,
  setItemSelected,
  ...rowProps
}: ChecklistRowProps & {hazard: HazardRow}) {
  const {t} = useLocalization();
  return (
    <ListRow
      {...rowProps}
      isDense
      title={getHazardTitle(t, hazard)}
      subtitle={
        <RowDetails
          text={joinDetails(
            hazard.sectionName,
            hazard.description,
            hazard.notes,
          )}
        />
      }
      badge={
        <RowStatus
          status={hazard.status}
          formerRecipientName={formerRecipientName}>
          {!hazard.secured && <NotSecuredPill />}
        </RowStatus>
      }
      onPress={() =>
        setItemSelected('hazardIds', hazard.id, !rowProps.isChecked)
      }
    />
  );
}

// Memoized, so that a selection renders only the row that it changes.
export const ChecklistBagRow = memo(BagCheckbox);
export const ChecklistHazardRow = memo(HazardCheckbox);

const styles = StyleSheet.create({
  status: {flexDirection: 'row', flexWrap: 'wrap', gap: 4, maxWidth: '100%'},
});
