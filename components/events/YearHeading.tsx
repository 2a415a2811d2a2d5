import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import type {YearTotal} from '../../models/event';
import {isZeroWeight} from '../../models/weight';
import {useLocalization} from '../../state/contexts';
import {TILE_RADIUS, TOUCH_TARGET_SIZE} from '../../stylesheets/metrics';
import {joinDetails} from '../../translation/recordText';
import {formatMarkedWeight} from '../../translation/totalsText';
import {AppText} from '../generic/AppText';
import {GroupHeading} from '../generic/GroupHeading';
import {Icon} from '../generic/Icon';
import {Touchable} from '../generic/Touchable';

interface YearHeadingProps {
  total: YearTotal;
  /** The total of a search covers its matches, so it opens no statistics. */
  isSearchResult: boolean;
}

export function YearHeading({total, isSearchResult}: YearHeadingProps) {
  const localization = useLocalization();
  const {t} = localization;
  const navigation = useNavigation();
  const {year, startedCount, weight} = total;
  const title = String(year);
  if (startedCount === 0) {
    return <GroupHeading title={title} />;
  }
  const text = joinDetails(
    t('count.cleanups', {count: startedCount}),
    !isZeroWeight(weight) && formatMarkedWeight(localization, total),
  );
  const link = (
    <Touchable
      aria-label={`${text}, ${t('statistics.collectedInYear', {year})}`}
      onPress={() =>
        navigation.navigate('Statistics', {period: {type: 'year', year}})
      }
      style={styles.link}>
      <AppText variant="detail" color="secondaryText" style={styles.text}>
        {text}
      </AppText>
      <Icon name="chevron-right" size={18} color="secondaryText" />
    </Touchable>
  );
  return <GroupHeading title={title} trailing={isSearchResult ? text : link} />;
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: 2,
    paddingVertical: 6,
    borderRadius: TILE_RADIUS,
  },
  text: {flexShrink: 1},
});
