import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import type {Issue} from '../../models/issue';
import {useLocalization} from '../../state/contexts';
import {IconTile} from '../generic/IconTile';
import {ListRow} from '../generic/ListRow';

/** Opens the issue's item and its section. A spot is shown by its section. */
export function IssueLinks({issue}: {issue: Issue}) {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const {kind, eventId, sectionId, recordId} = issue;
  const isBag = kind === 'left_bag';

  function openItem() {
    if (isBag) {
      navigation.navigate('Bag', {eventId, bagId: recordId});
    } else {
      navigation.navigate('Hazard', {eventId, hazardId: recordId});
    }
  }

  return (
    <View>
      {kind !== 'spot' && (
        <ListRow
          title={t(isBag ? 'issues.viewBag' : 'issues.viewHazard')}
          leading={
            <IconTile icon={isBag ? 'sack' : 'alert-outline'} size={40} />
          }
          hasChevron
          position={{isFirst: true, isLast: false}}
          onPress={openItem}
        />
      )}
      <ListRow
        title={t('issues.viewSection')}
        leading={<IconTile icon="beach" size={40} />}
        hasChevron
        position={{isFirst: kind === 'spot', isLast: true}}
        onPress={() => navigation.navigate('Section', {eventId, sectionId})}
      />
    </View>
  );
}
