import type {ReactNode} from 'react';
import {View} from 'react-native';

import {CARD_RADIUS} from '../../stylesheets/metrics';
import {createThemedStyles} from '../../stylesheets/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';
import {useHasDecoration, useIsNarrow} from './useIsNarrow';

/** Consecutive rows form one card, also inside a virtualized list. */
export interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

export function getRowPosition(index: number, rowCount: number): RowPosition {
  return {isFirst: index === 0, isLast: index === rowCount - 1};
}

const CHECK_ICONS = {
  checkbox: {checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline'},
  radio: {checked: 'radiobox-marked', unchecked: 'radiobox-blank'},
} as const;

interface ListRowProps {
  title: string;
  /** A pill beside the title. */
  badge?: ReactNode;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Figures or pills on the right; below the text when the row is narrow. */
  trailing?: ReactNode;
  /** Puts `trailing` below the text at any width. */
  isStacked?: boolean;
  hasChevron?: boolean;
  /** For a checklist, where the number of visible rows matters most. */
  isDense?: boolean;
  /** Makes the row a checkbox or a radio button, in place of `leading`. */
  isChecked?: boolean;
  selectionRole?: keyof typeof CHECK_ICONS;
  position?: RowPosition;
  onPress?(): void;
  onLongPress?(): void;
}

export function ListRow({
  title,
  badge,
  subtitle,
  leading,
  trailing,
  isStacked,
  hasChevron,
  isDense,
  isChecked,
  selectionRole = 'checkbox',
  position = {isFirst: true, isLast: true},
  onPress,
  onLongPress,
}: ListRowProps) {
  const styles = useStyles();
  const isTrailingBelow = useIsNarrow() || isStacked;
  const hasDecoration = useHasDecoration();
  const isCheckable = isChecked !== undefined;
  const style = [
    styles.row,
    isDense && styles.dense,
    position.isFirst ? styles.first : styles.divided,
    position.isLast && styles.last,
  ];
  const content = (
    <>
      {isCheckable ? (
        <Icon
          name={CHECK_ICONS[selectionRole][isChecked ? 'checked' : 'unchecked']}
          size={28}
          color={isChecked ? 'primary' : 'secondaryText'}
        />
      ) : (
        hasDecoration && leading
      )}
      <View style={[styles.text, isDense && styles.denseText]}>
        <View style={[styles.titleLine, isDense && styles.denseTitleLine]}>
          <AppText variant="rowTitle" style={styles.title}>
            {title}
          </AppText>
          {badge}
        </View>
        {typeof subtitle === 'string'
          ? subtitle !== '' && (
              <AppText variant="detail" color="secondaryText" numberOfLines={3}>
                {subtitle}
              </AppText>
            )
          : subtitle}
        {trailing && isTrailingBelow ? (
          <View style={styles.trailingBelow}>{trailing}</View>
        ) : null}
      </View>
      {trailing && !isTrailingBelow ? (
        <View style={styles.trailing}>{trailing}</View>
      ) : null}
      {hasChevron && hasDecoration && (
        <Icon name="chevron-right" color="secondaryText" />
      )}
    </>
  );

  if (!onPress) {
    return <View style={style}>{content}</View>;
  }
  return (
    <Touchable
      role={isCheckable ? selectionRole : 'button'}
      aria-checked={isChecked}
      onPress={onPress}
      onLongPress={onLongPress}
      style={style}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 64,
    paddingHorizontal: 14,
    paddingVertical: 12,
    backgroundColor: colors.surface,
  },
  dense: {minHeight: 51, paddingVertical: 4},
  denseText: {gap: 0},
  denseTitleLine: {justifyContent: 'space-between', columnGap: 16},
  first: {
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
    // The height of `divided`: FlashList ignores a change of 1 dp in a row.
    borderTopWidth: 1,
    borderTopColor: colors.surface,
  },
  last: {
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
  },
  divided: {borderTopWidth: 1, borderTopColor: colors.divider},
  text: {flex: 1, gap: 2},
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
  title: {flexShrink: 1, maxWidth: '100%'},
  trailing: {alignItems: 'flex-end', gap: 2, maxWidth: '48%'},
  trailingBelow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
    marginTop: 2,
  },
}));
