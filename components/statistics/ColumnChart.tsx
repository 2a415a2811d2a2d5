import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {createThemedStyles} from '../../stylesheets/theme';
import {textStyles} from '../../stylesheets/typography';
import {describeColumn, type ChartColumn} from '../../translation/chartColumns';
import {AppText} from '../generic/AppText';

interface ColumnChartProps {
  columns: ChartColumn[];
  /** The width of the longest `label` at font scale 1. */
  labelWidth: number;
  /** Otherwise only the highlighted column shows its value. */
  hasAllValues: boolean;
  /** Starts the accessible name, which then states every column. */
  title: string;
}

/** The figures are also available as text that scales without a limit. */
export const MAX_CHART_FONT_SCALE = 1.3;

const MAX_COLUMN_HEIGHT = 104;
const MIN_COLUMN_HEIGHT = 3;
const TEXT_WIDTH = 96;
/** The texts of the outer columns may reach this far into the card's padding. */
const SIDE_PADDING = 14;

function getColumnHeight({ratio}: ChartColumn): number {
  return ratio && Math.max(MIN_COLUMN_HEIGHT, ratio * MAX_COLUMN_HEIGHT);
}

/** Texts are centred on their column, and may be wider than it. */
export function ColumnChart({
  columns,
  labelWidth,
  hasAllValues,
  title,
}: ColumnChartProps) {
  const styles = useStyles();
  const [width, setWidth] = useState<number | null>(null);
  const fontScale = Math.min(
    useWindowDimensions().fontScale,
    MAX_CHART_FONT_SCALE,
  );
  const lineHeight = textStyles.caption.lineHeight! * fontScale;
  const hasDetails = columns.some(column => column.detail);
  const labelsHeight = 4 + lineHeight * (hasDetails ? 2 : 1);

  function renderTexts(chartWidth: number) {
    const pitch = (chartWidth - 2 * SIDE_PADDING) / columns.length;
    const labelInterval = Math.ceil((labelWidth * fontScale) / pitch);
    return columns.map((column, index) => {
      const left = SIDE_PADDING + (index + 0.5) * pitch - TEXT_WIDTH / 2;
      const renderText = (
        text: string | false | null,
        bottom: number,
        isValue = false,
      ) =>
        text && (
          <View key={bottom} style={[styles.text, {left, bottom}]}>
            <AppText
              variant={isValue ? 'captionStrong' : 'caption'}
              color={isValue ? 'text' : 'secondaryText'}
              maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}>
              {text}
            </AppText>
          </View>
        );
      return [
        renderText(
          (hasAllValues || column.isHighlighted) && column.value,
          labelsHeight + 2 + getColumnHeight(column),
          true,
        ),
        renderText(
          index % labelInterval === 0 && column.label,
          hasDetails ? lineHeight : 0,
        ),
        renderText(column.detail, 0),
      ];
    });
  }

  return (
    <View
      accessible
      role="img"
      aria-label={[title, ...columns.map(describeColumn)].join('; ')}
      onLayout={event => setWidth(event.nativeEvent.layout.width || null)}
      style={[
        styles.chart,
        {paddingTop: lineHeight + 2, paddingBottom: labelsHeight},
      ]}>
      <View style={styles.columns}>
        {columns.map((column, index) => (
          <View key={index} style={styles.slot}>
            <View
              style={[
                styles.column,
                column.isHighlighted && styles.highlighted,
                {height: getColumnHeight(column)},
              ]}
            />
          </View>
        ))}
      </View>
      {width !== null && renderTexts(width)}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  chart: {marginHorizontal: -SIDE_PADDING},
  columns: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    height: MAX_COLUMN_HEIGHT + 1,
    marginHorizontal: SIDE_PADDING,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  slot: {flex: 1, alignItems: 'center'},
  column: {
    width: '80%',
    maxWidth: 64,
    borderTopLeftRadius: 5,
    borderTopRightRadius: 5,
    backgroundColor: colors.chart,
  },
  highlighted: {backgroundColor: colors.primary},
  text: {position: 'absolute', width: TEXT_WIDTH, alignItems: 'center'},
}));
