import {useMemo, useState} from 'react';

import type {HandoverChecklist} from '../../models/handover';
import type {ItemSelection} from '../../models/item';
import type {Repository} from '../../services/repository/types';
import {useLocalization} from '../../state/contexts';
import {useRepositoryQuery} from '../../state/queries';
import {useAction} from '../../state/useAction';
import {useCloseScreen} from '../../state/useCloseScreen';
import {getHazardTitle} from '../../translation/recordText';
import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {QueryScreen} from '../generic/QueryView';
import {Screen} from '../generic/Screen';
import {useUnmarkLeft} from '../items/useUnmarkLeft';
import type {StackProps} from '../routes';
import {HandoverFacts} from './HandoverFacts';
import {HandoverList} from './HandoverList';
import {describeAmount} from './itemAmounts';
import {useUndoneHandoverActions} from './useUndoneHandoverActions';

async function readScreenData(repository: Repository, handoverId: string) {
  const handover = await repository.getUndoneHandover(handoverId);
  const undoneHandovers = await repository.listUndoneHandovers(
    handover.eventId,
  );
  return {
    handover,
    otherHandovers: undoneHandovers.filter(({id}) => id !== handoverId),
    checklist: await repository.getHandoverChecklist(handover.eventId),
    sections: await repository.listSections(handover.eventId),
  };
}
type ScreenData = Awaited<ReturnType<typeof readScreenData>>;

/** Puts the items that the handover had on mount first, so selecting moves no row. */
function useOwnItemsFirst(checklist: HandoverChecklist, handoverId: string) {
  const [ownIds] = useState(
    () =>
      new Set(
        [...checklist.bags, ...checklist.hazards]
          .filter(item => item.undoneHandoverId === handoverId)
          .map(item => item.id),
      ),
  );
  return useMemo(() => {
    const sortItems = <Item extends {id: string}>(items: Item[]) => [
      ...items.filter(item => ownIds.has(item.id)),
      ...items.filter(item => !ownIds.has(item.id)),
    ];
    return {
      bags: sortItems(checklist.bags),
      hazards: sortItems(checklist.hazards),
    };
  }, [checklist, ownIds]);
}

function UndoneHandoverView({
  data,
  route,
  navigation,
}: StackProps<'UndoneHandover'> & {data: ScreenData}) {
  const {handover, otherHandovers, sections} = data;
  const localization = useLocalization();
  const {t} = localization;
  const runAction = useAction();
  const unmarkLeft = useUnmarkLeft();
  const checklist = useOwnItemsFirst(data.checklist, handover.id);
  const {confirmAgain, deleteHandover} = useUndoneHandoverActions(
    handover,
    useCloseScreen(),
  );

  /** Only a waiting item can be added, so a left one is taken back first. */
  async function makeItemWaiting(itemId: string): Promise<boolean> {
    const item = [...checklist.bags, ...checklist.hazards].find(
      ({id}) => id === itemId,
    );
    if (item?.status !== 'left_uncollected') {
      return true;
    }
    return 'label' in item
      ? unmarkLeft('bag', itemId, item.label)
      : unmarkLeft('hazard', itemId, getHazardTitle(t, item));
  }

  async function setIncluded(
    name: keyof ItemSelection,
    itemId: string,
    isIncluded: boolean,
  ) {
    const selection = {bagIds: [], hazardIds: [], [name]: [itemId]};
    if (await makeItemWaiting(itemId)) {
      await runAction(repository =>
        repository.setUndoneHandoverItems(handover.id, selection, isIncluded),
      );
    }
  }

  return (
    <Screen
      title={t('handover.undoneTitle')}
      rightActions={[
        {
          icon: 'delete-outline',
          label: t('common.delete'),
          onPress: deleteHandover,
        },
      ]}
      footer={
        <Button
          label={t('handover.confirmAgain')}
          detail={describeAmount(localization, handover)}
          onPress={confirmAgain}
        />
      }>
      <HandoverList
        renderHeader={() => (
          <>
            <HandoverFacts handover={handover}>
              <Button
                variant="secondary"
                icon="pencil-outline"
                label={t('handover.correct')}
                onPress={() =>
                  navigation.navigate('HandoverCorrection', {
                    ...route.params,
                    isUndone: true,
                  })
                }
              />
            </HandoverFacts>
            <AppText variant="detail" color="secondaryText">
              {t('handover.undoneItemsHint')}
            </AppText>
          </>
        )}
        checklist={checklist}
        undoneHandovers={otherHandovers}
        sections={sections}
        isSelected={item => item.undoneHandoverId === handover.id}
        setItemSelected={setIncluded}
      />
    </Screen>
  );
}

/** Every selection is a write, so leaving the screen has nothing to ask about. */
export function UndoneHandoverScreen(props: StackProps<'UndoneHandover'>) {
  const {handoverId} = props.route.params;
  const {t} = useLocalization();
  const query = useRepositoryQuery(['undoneHandover', handoverId], repository =>
    readScreenData(repository, handoverId),
  );
  return (
    <QueryScreen title={t('handover.undoneTitle')} query={query}>
      {data => <UndoneHandoverView {...props} data={data} />}
    </QueryScreen>
  );
}
