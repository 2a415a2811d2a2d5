import {useState} from 'react';

import {getEditDraftKey} from '../../models/draft';
import {useLocalization} from '../../state/contexts';
import {useRepositoryQuery} from '../../state/queries';
import {useCloseScreen} from '../../state/useCloseScreen';
import {Button} from '../generic/Button';
import {EmptyState} from '../generic/EmptyState';
import {LoadingState, QueryScreen} from '../generic/QueryView';
import {Screen} from '../generic/Screen';
import type {StackProps} from '../routes';
import {WeighBagsForm} from './WeighBagsForm';

interface WeighingResultProps {
  remainingCount: number;
  onRestart(): void;
}

function WeighingResult({remainingCount, onRestart}: WeighingResultProps) {
  const {t} = useLocalization();
  if (remainingCount === 0) {
    return (
      <EmptyState
        icon="check"
        tone="success"
        title={t('bags.weighing.completeTitle')}
        message={t('bags.weighing.completeMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon="scale"
      title={t('bags.weighing.remainingTitle', {count: remainingCount})}
      message={t('bags.weighing.remainingMessage')}>
      <Button
        variant="secondary"
        label={t('bags.weighing.restart')}
        onPress={onRestart}
      />
    </EmptyState>
  );
}

export function WeighBagsScreen({route}: StackProps<'WeighBags'>) {
  const {eventId, bagIds: requestedIds} = route.params;
  const {t} = useLocalization();
  const closeScreen = useCloseScreen();
  const [isFinished, setIsFinished] = useState(false);
  const draftKey = getEditDraftKey('bag', eventId);
  const query = useRepositoryQuery(
    ['weighBags', eventId, requestedIds],
    async repository => {
      const unmeasuredIds = await repository.listUnmeasuredBagIds(
        eventId,
        requestedIds,
      );
      const draft = await repository.getDraft(draftKey);
      const firstId = draft?.recordId ?? unmeasuredIds[0];
      // The draft can be a correction of a bag that is measured already.
      const isCorrection = draft && !unmeasuredIds.includes(draft.recordId);
      return {
        bagIds: isCorrection
          ? [draft.recordId, ...unmeasuredIds]
          : unmeasuredIds,
        remainingCount: unmeasuredIds.length,
        firstBag: firstId ? await repository.getBag(firstId) : null,
        event: await repository.getEvent(eventId),
        sections: await repository.listSections(eventId),
      };
    },
  );
  const title = t('bags.weighing.title');

  return (
    <QueryScreen title={title} query={query} hasForm={!isFinished}>
      {({bagIds, remainingCount, firstBag, event, sections}) =>
        firstBag && !isFinished ? (
          <WeighBagsForm
            bagIds={bagIds}
            firstBag={firstBag}
            draftKey={draftKey}
            event={event}
            sections={sections}
            onFinish={() => setIsFinished(true)}
          />
        ) : (
          <Screen
            title={title}
            backIcon="close"
            footer={<Button label={t('common.done')} onPress={closeScreen} />}>
            {query.isFetching ? (
              <LoadingState />
            ) : (
              <WeighingResult
                remainingCount={remainingCount}
                onRestart={() => setIsFinished(false)}
              />
            )}
          </Screen>
        )
      }
    </QueryScreen>
  );
}
