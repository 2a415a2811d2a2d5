import {View} from 'react-native';

import {sumHazardCounts} from '../../models/hazard';
import type {EventSummary} from '../../models/summary';
import {useLocalization} from '../../state/contexts';
import {CARD_RADIUS} from '../../stylesheets/metrics';
import {createThemedStyles} from '../../stylesheets/theme';
import {joinDetails} from '../../translation/recordText';
import {
  formatCounts,
  listKeyFigureCaveats,
  formatWeightValue,
} from '../../translation/totalsText';
import {AppText} from '../generic/AppText';
import {LeadingIcon} from '../generic/LeadingIcon';
import {PhotoImage} from '../photos/PhotoImage';
import {ShoreIllustration} from './ShoreIllustration';

const MAX_FIGURE_SCALE = 1.25;

interface ResultCardProps {
  summary: EventSummary;
  /** Null when the event has no after photo. */
  fileUri: string | null;
}

export function ResultCard({summary, fileUri}: ResultCardProps) {
  const styles = useStyles();
  const localization = useLocalization();
  const {t, formatDate} = localization;
  const {event, totals, hazardCategories} = summary;
  const {collected} = totals;
  const hazardCount = sumHazardCounts(hazardCategories);
  // The counts already name the bags without a weight or a piece count.
  const caveats = listKeyFigureCaveats(localization, summary).filter(
    ({kind}) => kind !== 'unweighed' && kind !== 'uncounted',
  );
  return (
    <View style={styles.card}>
      {fileUri ? (
        <PhotoImage fileUri={fileUri} style={styles.image} />
      ) : (
        <ShoreIllustration style={styles.image} />
      )}
      <View accessible style={styles.text}>
        <View style={styles.status}>
          <LeadingIcon
            textVariant="detailStrong"
            name="check-circle"
            size={18}
            color="onBar"
          />
          <AppText variant="detailStrong" color="onBar" style={styles.label}>
            {joinDetails(
              t('events.statusChanged.close'),
              event.place,
              formatDate(event.date).replace(/ /g, '\u00a0'),
            )}
          </AppText>
        </View>
        <View style={styles.figure}>
          <AppText
            variant="keyFigure"
            color="onBar"
            maxFontSizeMultiplier={MAX_FIGURE_SCALE}>
            {formatWeightValue(localization, collected)}
          </AppText>
          <AppText
            variant="header"
            color="onBar"
            maxFontSizeMultiplier={MAX_FIGURE_SCALE}
            style={styles.label}>
            {t('closing.collectedUnit', {unit: collected.weight.unit})}
          </AppText>
        </View>
        <AppText color="onBar">
          {joinDetails(
            formatCounts(localization, collected),
            hazardCount > 0 && t('count.hazards', {count: hazardCount}),
          )}
        </AppText>
        {caveats.map(({kind, label}) => (
          <AppText key={kind} variant="detail" color="onBarSecondary">
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    overflow: 'hidden',
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.bar,
  },
  image: {width: '100%', aspectRatio: 360 / 170},
  text: {gap: 2, padding: 16},
  status: {flexDirection: 'row', gap: 6},
  label: {flexShrink: 1},
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
}));
