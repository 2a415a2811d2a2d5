import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useLocalization} from '../../state/contexts';
import type {ColorName, Tone} from '../../stylesheets/colors';
import {BagListRow} from '../bags/BagListRow';
import {Button} from '../generic/Button';
import {GroupHeading} from '../generic/GroupHeading';
import {IconTile} from '../generic/IconTile';
import {getRowPosition, ListRow} from '../generic/ListRow';
import {HazardListRow} from '../hazards/HazardListRow';
import {useAddItemAction} from '../items/useAddItemAction';
import {RECENT_ITEM_COUNT, type SectionDetail} from './useSectionDetail';
import {useSectionTabLinks} from './useSectionTabLinks';

type AddAction = ReturnType<typeof useAddItemAction>;

interface ItemGroupProps {
  title: string;
  color?: ColorName;
  addAction: AddAction;
  /** Leads to the full list. False when `children` are all the rows. */
  showAllAction: {label: string; onPress(): void} | false;
  children: ReactNode[];
}

/** Renders nothing without rows. */
function ItemGroup({
  addAction,
  showAllAction,
  children,
  ...heading
}: ItemGroupProps) {
  if (children.length === 0) {
    return null;
  }
  return (
    <View>
      <GroupHeading
        {...heading}
        trailing={addAction && <Button variant="text" {...addAction} />}
      />
      {children}
      {showAllAction && <Button variant="text" {...showAllAction} />}
    </View>
  );
}

interface FirstItemAction extends NonNullable<AddAction> {
  tone?: Tone;
}

/** One card for the kinds of item that the section does not have yet. */
function FirstItemActions({actions}: {actions: FirstItemAction[]}) {
  // Both kinds offer the same transition unless the event is active.
  const distinctActions = actions.filter(
    ({label}, index) => label !== actions[index - 1]?.label,
  );
  return (
    distinctActions.length > 0 && (
      <View>
        {distinctActions.map(({label, icon, tone, onPress}, index) => (
          <ListRow
            key={label}
            title={label}
            leading={<IconTile icon={icon} tone={tone} />}
            hasChevron
            position={getRowPosition(index, distinctActions.length)}
            onPress={onPress}
          />
        ))}
      </View>
    )
  );
}

export function SectionItems({
  event,
  section,
  bagList,
  hazards,
}: SectionDetail) {
  const {t} = useLocalization();
  const {openBags, openTab} = useSectionTabLinks(section);
  const addBagAction = useAddItemAction(event, 'bag', section.id);
  const addHazardAction = useAddItemAction(event, 'hazard', section.id);
  const recentHazards = hazards.slice(0, RECENT_ITEM_COUNT);
  const firstItemActions: FirstItemAction[] = [];
  if (addBagAction && bagList.rows.length === 0) {
    firstItemActions.push(addBagAction);
  }
  if (addHazardAction && hazards.length === 0) {
    firstItemActions.push({...addHazardAction, tone: 'warning'});
  }
  return (
    <>
      <ItemGroup
        title={t('events.tab.Bags')}
        addAction={addBagAction}
        showAllAction={
          bagList.matchCount > RECENT_ITEM_COUNT && {
            label: t('sections.showAllBags', {count: bagList.matchCount}),
            onPress: openBags,
          }
        }>
        {bagList.rows.map((bag, index) => (
          <BagListRow
            key={bag.id}
            bag={bag}
            position={getRowPosition(index, bagList.rows.length)}
          />
        ))}
      </ItemGroup>
      <ItemGroup
        title={t('hazards.listTitle')}
        color="warning"
        addAction={addHazardAction}
        showAllAction={
          hazards.length > RECENT_ITEM_COUNT && {
            label: t('sections.showAllHazards'),
            onPress: () => openTab('Hazards'),
          }
        }>
        {recentHazards.map((hazard, index) => (
          <HazardListRow
            key={hazard.id}
            hazard={hazard}
            position={getRowPosition(index, recentHazards.length)}
          />
        ))}
      </ItemGroup>
      <FirstItemActions actions={firstItemActions} />
    </>
  );
}
