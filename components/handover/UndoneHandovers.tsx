import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import {canHandOver} from '../../models/event';
import type {HandoverWithAmount} from '../../models/handover';
import {useLocalization} from '../../state/contexts';
import {useEventOverview} from '../../state/currentEvent';
import {CARD_RADIUS} from '../../stylesheets/metrics';
import {createThemedStyles} from '../../stylesheets/theme';
import {joinDetails} from '../../translation/recordText';
import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {GroupHeading} from '../generic/GroupHeading';
import {IconTile} from '../generic/IconTile';
import {ListRow} from '../generic/ListRow';
import {formatHandoverTime} from './handoverTime';
import {describeAmount} from './itemAmounts';
import {useUndoneHandoverActions} from './useUndoneHandoverActions';

function UndoneHandoverCard({handover}: {handover: HandoverWithAmount}) {
  const styles = useStyles();
  const localization = useLocalization();
  const {t} = localization;
  const {event} = useEventOverview();
  const navigation = useNavigation();
  const {confirmAgain, deleteHandover} = useUndoneHandoverActions(handover);
  const {id: handoverId, eventId, recipientName, handedAt} = handover;
  const amountText = describeAmount(localization, handover);
  const rowProps = {
    title: recipientName,
    subtitle: joinDetails(
      formatHandoverTime(localization, handedAt, event.date),
      amountText || t('handover.noItems'),
    ),
    leading: <IconTile icon="undo-variant" size={44} />,
  };
  if (!canHandOver(event.status)) {
    return <ListRow {...rowProps} />;
  }
  return (
    <View>
      <ListRow
        {...rowProps}
        hasChevron
        position={{isFirst: true, isLast: false}}
        onPress={() =>
          navigation.navigate('UndoneHandover', {eventId, handoverId})
        }
      />
      <View style={styles.actions}>
        <Button
          variant="destructiveText"
          label={t('common.delete')}
          accessibilityLabel={`${t('common.delete')}, ${recipientName}`}
          onPress={deleteHandover}
        />
        {amountText !== '' && (
          <Button
            variant="text"
            label={t('handover.confirmAgain')}
            accessibilityLabel={`${t('handover.confirmAgain')}, ${recipientName}`}
            onPress={confirmAgain}
          />
        )}
      </View>
    </View>
  );
}

/** Renders nothing when there is no undone handover. */
export function UndoneHandovers({
  handovers,
}: {
  handovers: HandoverWithAmount[];
}) {
  const styles = useStyles();
  const {t, formatInteger} = useLocalization();
  const {event} = useEventOverview();
  if (handovers.length === 0) {
    return null;
  }
  return (
    <View style={styles.group}>
      <GroupHeading
        title={t('handover.undoneHandovers')}
        trailing={formatInteger(handovers.length)}
      />
      <View style={styles.cards}>
        {handovers.map(handover => (
          <UndoneHandoverCard key={handover.id} handover={handover} />
        ))}
        {canHandOver(event.status) && (
          <AppText variant="detail" color="secondaryText" style={styles.hint}>
            {t('handover.undoneHint')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: {marginTop: -6},
  cards: {gap: 8},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: 2,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
    backgroundColor: colors.surface,
  },
  hint: {paddingHorizontal: 2},
}));
