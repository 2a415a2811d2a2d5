import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {EventList} from '../../models/event';
import {useLocalization} from '../../state/contexts';
import {useRepositoryQuery} from '../../state/queries';
import {usePagedLimit} from '../../state/usePagedLimit';
import {SCREEN_MARGIN} from '../../stylesheets/metrics';
import {BeachIllustration} from '../records/BeachIllustration';
import {Button} from '../generic/Button';
import {EmptyState} from '../generic/EmptyState';
import {Header} from '../generic/Header';
import {QueryView} from '../generic/QueryView';
import {ScreenBody} from '../generic/ScreenBody';
import {SearchField} from '../generic/SearchField';
import type {StackProps} from '../routes';
import {EventCardList} from './EventCardList';

export function EventsScreen({navigation}: StackProps<'Events'>) {
  const {t} = useLocalization();
  const [search, setSearch] = useState('');
  const {limit, loadNextPage} = usePagedLimit(search);
  const query = useRepositoryQuery(
    ['events', search, limit],
    async repository => {
      const list = await repository.listEvents(search, limit);
      return {list, hasNoEvents: list.eventCount === 0 && search === ''};
    },
  );
  const hasNoEvents = query.data?.hasNoEvents;
  const isSearchable = hasNoEvents === false || search !== '';
  const hasCreateButton = hasNoEvents || Boolean(query.data?.list.eventCount);

  function createEvent() {
    // The new event must be listed on return, whatever its name.
    setSearch('');
    navigation.navigate('EventForm', {});
  }

  const createButton = (
    <Button
      variant={hasNoEvents ? 'primary' : 'floating'}
      icon="plus"
      label={t('events.create')}
      onPress={createEvent}
      style={hasNoEvents && styles.wideButton}
    />
  );

  function renderList(list: EventList) {
    if (hasNoEvents) {
      return (
        <EmptyState
          illustration={<BeachIllustration />}
          title={t('events.emptyTitle')}
          message={t('events.emptyMessage')}
        />
      );
    }
    if (list.eventCount === 0) {
      return (
        <EmptyState
          icon="magnify"
          tone="neutral"
          title={t('events.noMatchTitle')}
          message={t('events.noMatchMessage')}>
          <Button
            variant="secondary"
            label={t('events.showAll')}
            onPress={() => setSearch('')}
          />
        </EmptyState>
      );
    }
    return (
      <EventCardList
        list={list}
        onEndReached={() => loadNextPage(list.rows.length)}
      />
    );
  }

  return (
    <>
      <Header
        title={t('common.appName')}
        titleIcon="waves"
        rightActions={[
          {
            icon: 'cog-outline',
            label: t('settings.title'),
            onPress: () => navigation.navigate('Settings'),
          },
        ]}
      />
      <ScreenBody
        hasBottomInset
        floatingButton={hasCreateButton && createButton}>
        {isSearchable && (
          <View style={styles.search}>
            <SearchField
              label={t('events.search')}
              value={search}
              onChange={setSearch}
            />
          </View>
        )}
        <QueryView query={query}>{({list}) => renderList(list)}</QueryView>
      </ScreenBody>
    </>
  );
}

const styles = StyleSheet.create({
  search: {padding: SCREEN_MARGIN, paddingBottom: 4},
  wideButton: {alignSelf: 'stretch'},
});
