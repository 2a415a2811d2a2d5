import {FlashList} from '@shopify/flash-list';
import {memo} from 'react';
import {StyleSheet} from 'react-native';

import {isEventEditable} from '../../models/event';
import {
  HAZARD_CATEGORIES,
  sumHazardCounts,
  type HazardRow,
} from '../../models/hazard';
import {useLocalization} from '../../state/contexts';
import {useEventOverview} from '../../state/currentEvent';
import {useRepositoryQuery} from '../../state/queries';
import {
  FLOATING_BUTTON_CLEARANCE,
  SCREEN_MARGIN,
} from '../../stylesheets/metrics';
import {getHazardTitle, joinDetails} from '../../translation/recordText';
import {Button} from '../generic/Button';
import {EmptyState} from '../generic/EmptyState';
import {GroupHeading} from '../generic/GroupHeading';
import {getRowPosition} from '../generic/ListRow';
import {QueryView} from '../generic/QueryView';
import {ScreenBody} from '../generic/ScreenBody';
import {useHeaderCollapseOnScroll} from '../generic/useHeaderCollapse';
import {ListTotals} from '../items/ListTotals';
import {useAddItemAction} from '../items/useAddItemAction';
import {HazardListRow} from './HazardListRow';

function sumByCategory(hazards: HazardRow[]) {
  return HAZARD_CATEGORIES.map(category => ({
    category,
    count: sumHazardCounts(
      hazards.filter(hazard => hazard.category === category),
    ),
  })).filter(({count}) => count > 0);
}

function HazardList({hazards}: {hazards: HazardRow[]}) {
  const {t} = useLocalization();
  const handleScroll = useHeaderCollapseOnScroll();
  const unsecuredCount = sumHazardCounts(
    hazards.filter(hazard => hazard.isUnsecuredIssueOpen),
  );
  return (
    <FlashList
      data={hazards}
      onScroll={handleScroll}
      keyExtractor={hazard => hazard.id}
      renderItem={({item, index}) => (
        <HazardListRow
          hazard={item}
          position={getRowPosition(index, hazards.length)}
        />
      )}
      // New items are prepended and must be visible.
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <GroupHeading
          title={t('hazards.listTitle')}
          color="warning"
          trailing={
            unsecuredCount > 0 &&
            t('hazards.unsecuredCount', {count: unsecuredCount})
          }
        />
      }
      ListFooterComponent={
        <ListTotals
          color="warning"
          totals={joinDetails(
            ...sumByCategory(hazards).map(total => getHazardTitle(t, total)),
          )}
          note={t('hazards.separateHint')}
        />
      }
    />
  );
}

// The tab renders after every write, also while it is hidden.
const MemoizedHazardList = memo(HazardList);

export function HazardsTab() {
  const {t} = useLocalization();
  const {event} = useEventOverview();
  const addAction = useAddItemAction(event, 'hazard');
  const query = useRepositoryQuery(['hazards', event.id], repository =>
    repository.listHazards(event.id, null),
  );
  const hasHazards = Boolean(query.data?.length);
  return (
    <ScreenBody
      hasBottomInset={false}
      floatingButton={
        hasHazards && addAction && <Button variant="floating" {...addAction} />
      }>
      <QueryView query={query}>
        {hazards =>
          hasHazards ? (
            <MemoizedHazardList hazards={hazards} />
          ) : (
            <EmptyState
              icon="alert-outline"
              tone="warning"
              title={t('hazards.emptyTitle')}
              message={t(
                isEventEditable(event.status)
                  ? 'hazards.safetyReminder'
                  : 'hazards.emptyClosedMessage',
              )}>
              {addAction && <Button {...addAction} />}
            </EmptyState>
          )
        }
      </QueryView>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 8,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
});
