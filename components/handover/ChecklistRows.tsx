import {memo} from 'react';

import type {ChecklistBag} from '../../models/handover';
import type {HazardRow} from '../../models/hazard';
import {useLocalization} from '../../state/contexts';
import {getHazardTitle, joinDetails} from '../../translation/recordText';
import {AppText} from '../generic/AppText';
import {ListRow, type RowPosition} from '../generic/ListRow';
import {Pill} from '../generic/Pill';
import {ItemStatusPill, NotSecuredPill} from '../records/StatusPills';
import type {ChecklistSelection} from './useChecklistSelection';

interface ChecklistRowProps {
  position: RowPosition;
  isChecked: boolean;
  setSelected: ChecklistSelection['setSelected'];
}

function BagReadiness({bag}: {bag: ChecklistBag}) {
  const {t, formatWeight} = useLocalization();
  if (bag.status === 'left_uncollected') {
    return <ItemStatusPill status={bag.status} />;
  }
  if (bag.weight === null) {
    return (
      <Pill tone="warning" icon="scale" label={t('handover.needsWeighing')} />
    );
  }
  if (bag.pieceCount === null) {
    return (
      <Pill tone="warning" icon="counter" label={t('handover.needsCounting')} />
    );
  }
  return <AppText variant="bodyStrong">{formatWeight(bag.weight)}</AppText>;
}

function BagCheckbox({
  bag,
  sectionName,
  setSelected,
  ...rowProps
}: ChecklistRowProps & {bag: ChecklistBag; sectionName?: string}) {
  const {t} = useLocalization();
  return (
    <ListRow
      {...rowProps}
      title={bag.label}
      subtitle={joinDetails(t(`wasteType.${bag.wasteType}`), sectionName)}
      trailing={<BagReadiness bag={bag} />}
      onPress={() => setSelected('bagIds', [bag], !rowProps.isChecked)}
    />
  );
}

function HazardCheckbox({
  hazard,
  setSelected,
  ...rowProps
}: ChecklistRowProps & {hazard: HazardRow}) {
  const {t} = useLocalization();
  const isLeft = hazard.status === 'left_uncollected';
  return (
    <ListRow
      {...rowProps}
      title={getHazardTitle(t, hazard)}
      subtitle={
        <AppText variant="detail" color="secondaryText" numberOfLines={2}>
          {joinDetails(hazard.sectionName, hazard.description)}
        </AppText>
      }
      trailing={
        (isLeft || !hazard.secured) && (
          <>
            {isLeft && <ItemStatusPill status={hazard.status} />}
            {!hazard.secured && <NotSecuredPill />}
          </>
        )
      }
      onPress={() => setSelected('hazardIds', [hazard], !rowProps.isChecked)}
    />
  );
}

// Memoized, so that a tick renders only the row that it changes.
export const ChecklistBagRow = memo(BagCheckbox);
export const ChecklistHazardRow = memo(HazardCheckbox);
