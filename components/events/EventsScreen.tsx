import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {EventList} from '../../models/event';
import {useLocalization} from '../../state/contexts';
import {useRepositoryQuery} from '../../state/queries';
import {usePagedLimit} from '../../state/usePagedLimit';
import {SCREEN_MARGIN} from '../../stylesheets/metrics';
import {listMonthNames} from '../../translation/periodText';
import {BeachIllustration} from '../records/BeachIllustration';
import {Button} from '../generic/Button';
import {EmptyState} from '../generic/EmptyState';
import {Header} from '../generic/Header';
import {QueryView} from '../generic/QueryView';
import {ScreenBody} from '../generic/ScreenBody';
import {SearchField} from '../generic/SearchField';
import {useIsNarrow} from '../generic/useIsNarrow';
import type {StackProps} from '../routes';
import {EventCardList} from './EventCardList';
import {EventListTotals} from './EventListTotals';
import {EventsFooter} from './EventsFooter';

export function EventsScreen({navigation}: StackProps<'Events'>) {
  const localization = useLocalization();
  const {t, languageTag} = localization;
  const isNarrow = useIsNarrow();
  const [search, setSearch] = useState('');
  const {limit, loadNextPage} = usePagedLimit(search);
  const query = useRepositoryQuery(
    ['events', search, limit, languageTag],
    async repository => {
      const monthNames = search ? listMonthNames(localization) : [];
      const list = await repository.listEvents(search, limit, monthNames);
      return {
        list,
        search,
        hasNoEvents: list.rows.length === 0 && search === '',
      };
    },
  );
  const hasNoEvents = query.data?.hasNoEvents;
  const isSearchable = hasNoEvents === false || search !== '';
  const total = query.data?.list.rows.length ? query.data.list.total : null;

  function createEvent() {
    // The new event must be listed on return, whatever its name.
    setSearch('');
    navigation.navigate('EventForm', {});
  }

  function renderList(list: EventList, listSearch: string) {
    if (hasNoEvents) {
      return (
        <EmptyState
          illustration={<BeachIllustration />}
          title={t('events.emptyTitle')}
          message={t('events.emptyMessage')}
        />
      );
    }
    if (list.rows.length === 0) {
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
        search={listSearch}
        footer={isNarrow ? <EventListTotals total={list.total} /> : null}
        onEndReached={() => loadNextPage(list.rows.length)}
      />
    );
  }

  return (
    <>
      <Header
        title={t('common.appName')}
        titleIcon="waves"
        leftAction={{
          icon: 'chart-bar',
          label: t('statistics.title'),
          onPress: () => navigation.navigate('Statistics', {}),
        }}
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
        footer={
          (hasNoEvents || total) && (
            <EventsFooter
              total={isNarrow ? null : total}
              onCreate={createEvent}
            />
          )
        }>
        {isSearchable && (
          <View style={styles.search}>
            <SearchField
              label={t('events.search')}
              value={search}
              onChange={setSearch}
            />
          </View>
        )}
        <QueryView query={query}>
          {data => renderList(data.list, data.search)}
        </QueryView>
      </ScreenBody>
    </>
  );
}

const styles = StyleSheet.create({
  search: {padding: SCREEN_MARGIN, paddingBottom: 4},
});
