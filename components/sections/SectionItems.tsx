import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useLocalization} from '../../state/contexts';
import type {ColorName} from '../../stylesheets/colors';
import {BagListRow} from '../bags/BagListRow';
import {Button} from '../generic/Button';
import {GroupHeading} from '../generic/GroupHeading';
import {getRowPosition} from '../generic/ListRow';
import {HazardListRow} from '../hazards/HazardListRow';
import {useAddItemAction} from '../items/useAddItemAction';
import {EmptyGroup} from './EmptyGroup';
import {RECENT_ITEM_COUNT, type SectionDetail} from './useSectionDetail';
import {useSectionTabLinks} from './useSectionTabLinks';

interface ItemGroupProps {
  title: string;
  color?: ColorName;
  emptyText: string;
  addAction: ReturnType<typeof useAddItemAction>;
  /** Leads to the full list. False when `children` are all the rows. */
  showAllAction: {label: string; onPress(): void} | false;
  children: ReactNode[];
}

function ItemGroup({
  emptyText,
  addAction,
  showAllAction,
  children,
  ...heading
}: ItemGroupProps) {
  return (
    <View>
      <GroupHeading
        {...heading}
        trailing={addAction && <Button variant="text" {...addAction} />}
      />
      {children.length > 0 ? children : <EmptyGroup text={emptyText} />}
      {showAllAction && <Button variant="text" {...showAllAction} />}
    </View>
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
  return (
    <>
      <ItemGroup
        title={t('events.tab.Bags')}
        emptyText={t('bags.list.emptyTitle')}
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
        emptyText={t('hazards.emptyTitle')}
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
    </>
  );
}
