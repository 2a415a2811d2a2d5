import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';

import type {SectionVisit} from '../../models/statistics';
import {useLocalization} from '../../state/contexts';
import {Button} from '../generic/Button';
import {GroupHeading} from '../generic/GroupHeading';
import type {RowPosition} from '../generic/ListRow';
import {Sheet} from '../generic/Sheet';
import {SheetRows} from '../generic/SheetRows';
import {SectionVisitRow} from '../records/SectionVisitRow';
import type {SectionDetail} from './useSectionDetail';

const RECENT_VISIT_COUNT = 3;

/** Each row opens Compare with that visit. Renders nothing without any. */
export function EarlierVisits({section, earlierVisits}: SectionDetail) {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const [isShowingAll, setIsShowingAll] = useState(false);
  const title = t('sections.earlierVisits');
  if (earlierVisits.length === 0) {
    return null;
  }

  function compareWith(visit: SectionVisit) {
    setIsShowingAll(false);
    navigation.navigate('Compare', {
      eventId: section.eventId,
      sectionId: section.id,
      earlierSectionId: visit.id,
    });
  }

  function renderRow(visit: SectionVisit, position: RowPosition) {
    return (
      <SectionVisitRow
        visit={visit}
        position={position}
        onPress={() => compareWith(visit)}
      />
    );
  }

  return (
    <View>
      <GroupHeading title={title} />
      <SheetRows
        rows={earlierVisits.slice(0, RECENT_VISIT_COUNT)}
        renderRow={renderRow}
      />
      {earlierVisits.length > RECENT_VISIT_COUNT && (
        <Button
          variant="text"
          label={t('sections.showAllVisits', {count: earlierVisits.length})}
          onPress={() => setIsShowingAll(true)}
        />
      )}
      {isShowingAll && (
        <Sheet title={title} onDismiss={() => setIsShowingAll(false)}>
          <SheetRows rows={earlierVisits} renderRow={renderRow} />
        </Sheet>
      )}
    </View>
  );
}
