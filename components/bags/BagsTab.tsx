import type {BagFilter} from '../../models/bag';
import {canAddItems, isEventEditable} from '../../models/event';
import type {Section} from '../../models/section';
import {useBagFilter} from '../../state/stores';
import {useLocalization} from '../../state/contexts';
import {useEventOverview} from '../../state/currentEvent';
import {useRepositoryQuery} from '../../state/queries';
import {usePagedLimit} from '../../state/usePagedLimit';
import {useIsKeyboardVisible} from '../generic/useIsKeyboardVisible';
import {Button} from '../generic/Button';
import {EmptyState} from '../generic/EmptyState';
import {QueryView} from '../generic/QueryView';
import {ScreenBody} from '../generic/ScreenBody';
import {useAddItemAction} from '../items/useAddItemAction';
import type {TabProps} from '../routes';
import {BagListView} from './BagListView';
import {BagSelectionFooter} from './BagSelectionFooter';
import {useBagSelection} from './useBagSelection';

/** The stored filter can outlive the section that it names. */
function dropDeletedSection(filter: BagFilter, sections: Section[]): BagFilter {
  const hasSection = sections.some(({id}) => id === filter.sectionId);
  return hasSection ? filter : {...filter, sectionId: null};
}

export function BagsTab(props: TabProps<'Bags'>) {
  const {t} = useLocalization();
  const {event, totals} = useEventOverview();
  const storedFilter = useBagFilter(event.id);
  const selection = useBagSelection(props);
  const {isSelecting} = selection;
  const {limit, loadNextPage} = usePagedLimit(JSON.stringify(storedFilter));
  const query = useRepositoryQuery(
    ['bags', event.id, storedFilter, limit, isSelecting],
    async repository => {
      const sections = await repository.listSections(event.id);
      const validFilter = dropDeletedSection(storedFilter, sections);
      return {
        sections,
        list: await repository.listBags(event.id, validFilter, limit),
        movableIds: isSelecting
          ? await repository.listMovableBagIds(event.id, validFilter)
          : [],
      };
    },
  );
  const sections = query.data?.sections ?? [];
  const filter = dropDeletedSection(storedFilter, sections);
  const visibleSelectedIds = (query.data?.movableIds ?? []).filter(id =>
    selection.selectedIds.has(id),
  );
  const addAction = useAddItemAction(
    event,
    'bag',
    filter.sectionId ?? undefined,
  );
  const hasBags = totals.collected.bagCount + totals.left.bagCount > 0;
  const isKeyboardVisible = useIsKeyboardVisible();
  const isSearching = isKeyboardVisible || filter.search !== '';
  const hasFloatingButton =
    hasBags && !query.isError && !isSelecting && !isSearching;

  const addSeveralButton = canAddItems(event.status) && (
    <Button
      variant="text"
      label={t('bags.batch.title')}
      onPress={() =>
        props.navigation.navigate('NewBagBatch', {
          eventId: event.id,
          sectionId: filter.sectionId ?? undefined,
        })
      }
    />
  );

  return (
    <ScreenBody
      hasBottomInset={false}
      footer={
        isSelecting && (
          <BagSelectionFooter
            bagIds={visibleSelectedIds}
            sections={sections}
            onFinish={selection.endSelection}
          />
        )
      }
      floatingButton={
        hasFloatingButton &&
        addAction && <Button variant="floating" {...addAction} />
      }>
      {hasBags ? (
        <QueryView query={query}>
          {data => (
            <BagListView
              {...data}
              filter={filter}
              selection={selection}
              addSeveralButton={addSeveralButton}
              onEndReached={() => loadNextPage(data.list.rows.length)}
            />
          )}
        </QueryView>
      ) : (
        <EmptyState
          icon="sack"
          title={t('bags.list.emptyTitle')}
          message={t(
            isEventEditable(event.status)
              ? 'bags.list.emptyMessage'
              : 'bags.list.emptyClosedMessage',
          )}>
          {addAction && <Button {...addAction} />}
          {addSeveralButton}
        </EmptyState>
      )}
    </ScreenBody>
  );
}
