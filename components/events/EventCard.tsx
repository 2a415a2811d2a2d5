import {View} from 'react-native';

import {isWeightKnown} from '../../models/bagAmount';
import type {EventRow} from '../../models/event';
import {useLocalization} from '../../state/contexts';
import {CARD_RADIUS, TOUCH_TARGET_SIZE} from '../../stylesheets/metrics';
import {createThemedStyles} from '../../stylesheets/theme';
import {describeWeight} from '../../translation/statisticsText';
import {AppText} from '../generic/AppText';
import {IconButton} from '../generic/IconButton';
import {Pill} from '../generic/Pill';
import {EventStatusPill} from '../records/StatusPills';
import {Touchable} from '../generic/Touchable';
import {useIsNarrow} from '../generic/useIsNarrow';
import {DateTile} from './DateTile';

interface EventCardProps {
  event: EventRow;
  onOpen(): void;
  onOpenMenu(): void;
}

export function EventCard({event, onOpen, onOpenMenu}: EventCardProps) {
  const styles = useStyles();
  const localization = useLocalization();
  const {t, formatDate} = localization;
  const isNarrow = useIsNarrow();
  const isPlanned = event.status === 'planned';
  const figure = isPlanned
    ? t('count.sections', {count: event.sectionCount})
    : describeWeight(localization, event);
  const openIssues = t('count.openIssues', {count: event.openIssueCount});

  // The menu button is a sibling, since screen readers skip nested controls.
  return (
    <View>
      <Touchable onPress={onOpen} onLongPress={onOpenMenu} style={styles.card}>
        <View style={styles.top}>
          <View style={styles.names}>
            <AppText variant="rowTitle">{event.name}</AppText>
            {event.place ? (
              <AppText variant="detail" color="secondaryText" numberOfLines={2}>
                {event.place}
              </AppText>
            ) : null}
            {isNarrow && (
              <AppText variant="detailStrong" color="primary">
                {formatDate(event.date)}
              </AppText>
            )}
          </View>
          {!isNarrow && <DateTile date={event.date} />}
        </View>
        <View style={styles.bottom}>
          <EventStatusPill status={event.status} />
          {event.openIssueCount > 0 && (
            <Pill label={openIssues} tone="warning" icon="flag" />
          )}
          <View style={styles.figure}>
            {event.unweighedCount > 0 && isWeightKnown(event) && (
              <AppText variant="detail" color="secondaryText">
                {t('count.unweighedBags', {count: event.unweighedCount})}
              </AppText>
            )}
            <AppText
              variant={isPlanned ? 'detail' : 'detailStrong'}
              color={isPlanned ? 'secondaryText' : 'text'}>
              {figure}
            </AppText>
          </View>
        </View>
      </Touchable>
      <View style={styles.menuButton}>
        <IconButton
          icon="dots-vertical"
          label={t('events.moreActionsFor', {name: event.name})}
          onPress={onOpenMenu}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {borderRadius: CARD_RADIUS, backgroundColor: colors.surface},
  top: {
    // The accessible name must start with the event's name, not with the date.
    flexDirection: 'row-reverse',
    alignItems: 'center',
    gap: 12,
    padding: 14,
    paddingRight: TOUCH_TARGET_SIZE,
  },
  names: {flex: 1, gap: 2},
  bottom: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    justifyContent: 'flex-end',
    columnGap: 8,
    marginLeft: 'auto',
  },
  menuButton: {position: 'absolute', top: 20, right: 0},
}));
