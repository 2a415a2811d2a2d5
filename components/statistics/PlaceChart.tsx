import {useNavigation} from '@react-navigation/native';
import {Fragment, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {countPlaces, type PlaceAmount} from '../../models/statistics';
import {getWeightRatio} from '../../models/weight';
import {useLocalization} from '../../state/contexts';
import {
  describeWeight,
  formatGroupCounts,
  getPlaceName,
} from '../../translation/statisticsText';
import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {GroupHeading} from '../generic/GroupHeading';
import {getRowPosition, ListRow, type RowPosition} from '../generic/ListRow';
import {Sheet} from '../generic/Sheet';
import {SheetRows} from '../generic/SheetRows';
import {RatioBar} from '../summary/RatioBar';

const MAX_ROW_COUNT = 6;

/** Charts the heaviest of `places`, which is not empty. A sheet lists all. */
export function PlaceChart({places}: {places: PlaceAmount[]}) {
  const localization = useLocalization();
  const {t} = localization;
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('statistics.by.place');
  const placeCount = countPlaces(places);

  function renderPlace(place: PlaceAmount, position: RowPosition) {
    return (
      <ListRow
        title={getPlaceName(localization, place)}
        badge={
          <AppText variant="bodyStrong" style={styles.weight}>
            {describeWeight(localization, place)}
          </AppText>
        }
        subtitle={
          <>
            <RatioBar ratio={getWeightRatio(place.weight, places[0]!.weight)} />
            <AppText variant="detail" color="secondaryText">
              {formatGroupCounts(localization, place)}
            </AppText>
          </>
        }
        hasChevron
        position={position}
        onPress={() => {
          setIsSheetOpen(false);
          navigation.navigate('Place', {placeKey: place.placeKey});
        }}
      />
    );
  }

  return (
    <View>
      <GroupHeading
        title={title}
        trailing={placeCount > 0 && t('count.places', {count: placeCount})}
      />
      {places.slice(0, MAX_ROW_COUNT).map((place, index, rows) => (
        <Fragment key={index}>
          {renderPlace(place, getRowPosition(index, rows.length))}
        </Fragment>
      ))}
      {places.length > MAX_ROW_COUNT && (
        <Button
          variant="text"
          label={t('statistics.showAllPlaces')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <Sheet title={title} onDismiss={() => setIsSheetOpen(false)}>
          <SheetRows rows={places} renderRow={renderPlace} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({weight: {marginLeft: 'auto'}});
