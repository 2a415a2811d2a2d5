import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';

import {canHandOver} from '../../models/event';
import type {HandoverDetail} from '../../models/handover';
import {useLocalization} from '../../state/contexts';
import {useRepositoryQuery} from '../../state/queries';
import {usePagedLimit} from '../../state/usePagedLimit';
import {SCREEN_MARGIN} from '../../stylesheets/metrics';
import {formatPieceCount} from '../../translation/totalsText';
import {BagListRow} from '../bags/BagListRow';
import {ButtonRow} from '../generic/ButtonRow';
import {ClosedEventNotice} from '../records/ClosedEventNotice';
import {createGroupEntries, GroupedList} from '../generic/GroupedList';
import {GroupHeading} from '../generic/GroupHeading';
import {LabeledValue} from '../generic/LabeledValue';
import {Notice} from '../generic/Notice';
import {QueryScreen} from '../generic/QueryView';
import {Screen} from '../generic/Screen';
import {useIsNarrow} from '../generic/useIsNarrow';
import {HazardListRow} from '../hazards/HazardListRow';
import type {StackProps} from '../routes';
import {ShareReceiptButton} from '../summary/ShareReceiptButton';
import {HandoverFacts} from './HandoverFacts';
import {describeAmount} from './itemAmounts';
import {UndoHandoverButton} from './UndoHandoverButton';

interface HandoverItemsProps {
  detail: HandoverDetail;
  isEditable: boolean;
  onEndReached(): void;
}

function HandoverItems({detail, isEditable, onEndReached}: HandoverItemsProps) {
  const {handover, bags, hazards} = detail;
  const localization = useLocalization();
  const {t} = localization;
  // Dangerous items come first, where a long list of bags cannot hide them.
  const entries = [
    ...createGroupEntries('hazards', hazards, hazard => hazard.id),
    ...createGroupEntries('bags', bags, bag => bag.id),
  ];

  function renderEntry({item: entry}: {item: (typeof entries)[number]}) {
    switch (entry.type) {
      case 'heading':
        return (
          <View style={styles.heading}>
            {entry.group === 'hazards' ? (
              <GroupHeading title={t('handover.hazards')} color="warning" />
            ) : (
              <GroupHeading
                title={t('handover.bags')}
                trailing={formatPieceCount(localization, handover)}
              />
            )}
          </View>
        );
      case 'hazards':
        return (
          <HazardListRow
            hazard={{...entry.row, recipientName: null}}
            position={entry.position}
          />
        );
      case 'bags':
        return (
          <BagListRow
            bag={{...entry.row, recipientName: null}}
            position={entry.position}
          />
        );
    }
  }

  return (
    <GroupedList
      data={entries}
      renderItem={renderEntry}
      onEndReached={onEndReached}
      ListHeaderComponent={
        <View style={styles.header}>
          {!isEditable && <ClosedEventNotice />}
          <HandoverFacts handover={handover}>
            <LabeledValue label={t('itemStatus.handed_over')}>
              {describeAmount(localization, handover)}
            </LabeledValue>
          </HandoverFacts>
          {isEditable && !handover.isLatest && (
            <Notice
              tone="neutral"
              icon="information-outline"
              title={t('error.handoverNotLatest')}
              message={t('handover.undoLaterFirst')}
            />
          )}
        </View>
      }
    />
  );
}

export function PastHandoverScreen({
  route,
  navigation,
}: StackProps<'PastHandover'>) {
  const {eventId, handoverId} = route.params;
  const {t} = useLocalization();
  const {limit, loadNextPage} = usePagedLimit(handoverId);
  const query = useRepositoryQuery(
    ['pastHandover', handoverId, limit],
    async repository => ({
      detail: await repository.getHandoverDetail(handoverId, limit),
      isEditable: canHandOver((await repository.getEvent(eventId)).status),
    }),
  );
  // The footer stacks its children, which long labels need in a narrow window.
  const Buttons = useIsNarrow() ? Fragment : ButtonRow;
  const correctAction = {
    icon: 'pencil-outline',
    label: t('handover.correct'),
    onPress: () => navigation.navigate('HandoverCorrection', route.params),
  } as const;

  return (
    <QueryScreen title={t('handover.title')} query={query}>
      {({detail, isEditable}) => (
        <Screen
          title={t('handover.title')}
          rightActions={isEditable ? [correctAction] : []}
          footer={
            <Buttons>
              {isEditable && detail.handover.isLatest && (
                <UndoHandoverButton handover={detail.handover} />
              )}
              <ShareReceiptButton handoverId={handoverId} />
            </Buttons>
          }>
          <HandoverItems
            detail={detail}
            isEditable={isEditable}
            onEndReached={() => loadNextPage(detail.bags.length)}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  header: {gap: 12, paddingTop: SCREEN_MARGIN},
  heading: {paddingTop: 8},
});
