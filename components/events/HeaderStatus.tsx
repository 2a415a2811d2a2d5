import {useContext} from 'react';
import {View} from 'react-native';

import type {EventStatus} from '../../models/event';
import type {EventOverview} from '../../models/summary';
import {useLocalization} from '../../state/contexts';
import type {ColorName} from '../../stylesheets/colors';
import {SCREEN_MARGIN, TOUCH_TARGET_SIZE} from '../../stylesheets/metrics';
import {createThemedStyles} from '../../stylesheets/theme';
import type {Localization} from '../../translation';
import {joinDetails} from '../../translation/recordText';
import {formatMarkedWeight} from '../../translation/totalsText';
import {AppText} from '../generic/AppText';
import {StartGuardContext} from '../generic/DoubleTapGuard';
import {Icon, type IconName} from '../generic/Icon';
import {Touchable} from '../generic/Touchable';
import {useIsNarrow} from '../generic/useIsNarrow';
import {HeaderTotals} from './HeaderTotals';
import {useIsHeaderCompact} from './useIsHeaderCompact';

const MAX_FONT_SCALE = 1.3;

const STATUS_ICONS: Record<EventStatus, {name: IconName; color: ColorName}> = {
  planned: {name: 'circle-outline', color: 'onBarSecondary'},
  active: {name: 'circle', color: 'barSuccess'},
  collection_done: {name: 'check-circle', color: 'barSuccess'},
  closed: {name: 'lock', color: 'onBarSecondary'},
};

/** `199.2 kg · 42 bags`, or only the first of them where `isNarrow`. */
export function describeCollected(
  localization: Localization,
  {totals: {collected}}: EventOverview,
  isNarrow: boolean,
): string {
  const weight = formatMarkedWeight(localization, collected);
  const bags = localization.t('count.bags', {count: collected.bagCount});
  return isNarrow ? (weight ?? bags) : joinDetails(weight, bags);
}

interface HeaderStatusProps {
  overview: EventOverview;
  actionLabel: string;
  onAction(): void;
}

/** The status, its action and the totals, which are one line on a small screen. */
export function HeaderStatus({
  overview,
  actionLabel,
  onAction,
}: HeaderStatusProps) {
  const styles = useStyles();
  const localization = useLocalization();
  const {t, formatDate} = localization;
  const isNarrow = useIsNarrow();
  const startGuard = useContext(StartGuardContext);
  const isCompact = useIsHeaderCompact();
  const {status, date} = overview.event;

  return (
    <>
      <View style={styles.row}>
        <View style={styles.text}>
          <View style={styles.statusLine}>
            <Icon {...STATUS_ICONS[status]} size={12} />
            <AppText
              variant="detail"
              color="onBar"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.text}>
              <AppText
                variant="detailStrong"
                color="onBar"
                maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {t(`eventStatus.${status}`)}
              </AppText>
              {!isNarrow && ` · ${formatDate(date)}`}
            </AppText>
          </View>
          {isCompact && (
            <AppText
              variant="detail"
              color="onBarSecondary"
              maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {describeCollected(localization, overview, isNarrow)}
            </AppText>
          )}
        </View>
        <Touchable
          aria-label={actionLabel}
          onPress={() => {
            startGuard();
            onAction();
          }}
          style={styles.action}>
          <View style={styles.actionOutline}>
            <AppText
              variant="detailStrong"
              color="onBar"
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {actionLabel}
            </AppText>
          </View>
        </Touchable>
      </View>
      {!isCompact && <HeaderTotals overview={overview} />}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    marginTop: -4,
    paddingLeft: 20,
    paddingRight: SCREEN_MARGIN,
    paddingBottom: 4,
  },
  text: {flexShrink: 1},
  statusLine: {flexDirection: 'row', alignItems: 'center', gap: 4},
  action: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '60%',
    borderRadius: TOUCH_TARGET_SIZE / 2,
  },
  actionOutline: {
    minWidth: 88,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.onBarSecondary,
  },
}));
