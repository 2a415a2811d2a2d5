import {View} from 'react-native';

import type {EventSummary} from '../../models/summary';
import {useLocalization} from '../../state/contexts';
import {createThemedStyles} from '../../stylesheets/theme';
import {textStyles} from '../../stylesheets/typography';
import {getCountedCategoryName} from '../../translation/recordText';
import {AppText} from '../generic/AppText';
import {Card} from '../generic/Card';
import {Icon} from '../generic/Icon';

export function HazardsCard({
  categories,
}: {
  categories: EventSummary['hazardCategories'];
}) {
  const styles = useStyles();
  const {t, formatInteger} = useLocalization();
  const isEmpty = categories.length === 0;
  const color = isEmpty ? 'secondaryText' : 'warning';

  return (
    <Card style={[styles.card, !isEmpty && styles.warning]}>
      <View style={styles.heading}>
        <Icon name="alert" size={18} color={color} />
        <AppText
          role="heading"
          variant="bodyStrong"
          color={color}
          style={styles.title}>
          {t('hazards.listTitle')}
        </AppText>
      </View>
      {isEmpty ? (
        <AppText variant="detail" color={color}>
          {t('report.noHazards')}
        </AppText>
      ) : (
        <View style={styles.categories}>
          {categories.map(({category, count}) => (
            <AppText
              key={category}
              variant="title"
              color={color}
              style={styles.category}>
              {formatInteger(count)}{' '}
              <AppText
                variant="detail"
                color={color}
                style={styles.categoryName}>
                {getCountedCategoryName(t, {category, count})}
              </AppText>
            </AppText>
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {gap: 6},
  warning: {backgroundColor: colors.warningContainer},
  heading: {flexDirection: 'row', alignItems: 'center', gap: 6},
  title: {flexShrink: 1},
  categories: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 12},
  category: {minWidth: '30%', maxWidth: '100%'},
  categoryName: {lineHeight: textStyles.title.lineHeight},
}));
