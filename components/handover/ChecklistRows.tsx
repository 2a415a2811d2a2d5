import {memo} from 'react';

import type {ChecklistBag} from '../../models/handover';
import type {HazardRow} from '../../models/hazard';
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

function FormerRecipientPill({name}: {name: string}) {
  const {t} = useLocalization();
  return <Pill tone="neutral" label={t('handover.wasWith', {name})} />;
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

  function renderReadiness() {
    if (bag.status === 'left_uncollected') {
      return <ItemStatusPill status={bag.status} />;
    }
    if (bag.weight === null) {
      return <Pill tone="warning" label={t('handover.needsWeighing')} />;
    }
    if (bag.pieceCount === null) {
      return <Pill tone="warning" label={t('handover.needsCounting')} />;
    }
    return formerRecipientName ? null : (
      <AppText variant="bodyStrong">
        {formatBagWeight(localization, bag)}
      </AppText>
    );
  }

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
      trailing={
        <>
          {renderReadiness()}
          {formerRecipientName && (
            <FormerRecipientPill name={formerRecipientName} />
          )}
        </>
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
  const isLeft = hazard.status === 'left_uncollected';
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
      trailing={
        (isLeft || !hazard.secured || formerRecipientName) && (
          <>
            {isLeft && <ItemStatusPill status={hazard.status} />}
            {!hazard.secured && <NotSecuredPill />}
            {formerRecipientName && (
              <FormerRecipientPill name={formerRecipientName} />
            )}
          </>
        )
      }
      onPress={() =>
        setItemSelected('hazardIds', hazard.id, !rowProps.isChecked)
      }
    />
  );
}

// Memoized, so that a tick renders only the row that it changes.
export const ChecklistBagRow = memo(BagCheckbox);
export const ChecklistHazardRow = memo(HazardCheckbox);
