import {useWatch} from 'react-hook-form';

import {getCalendarDate} from '../../models/time';
import {useLocalization, useServices} from '../../state/contexts';
import {TOUCH_TARGET_SIZE} from '../../stylesheets/metrics';
import {createThemedStyles} from '../../stylesheets/theme';
import {joinDetails} from '../../translation/recordText';
import {AppText} from '../generic/AppText';
import {Touchable} from '../generic/Touchable';
import {formatHandoverTime} from './handoverTime';
import type {HandoverForm} from './useHandoverForm';

interface HandoverDetailsRowProps {
  form: HandoverForm;
  /** True when a past cleanup's handover would not get that cleanup's date. */
  hasDateWarning: boolean;
  onPress(): void;
}

/** The role, time and notes in one line, which opens their sheet. */
export function HandoverDetailsRow({
  form,
  hasDateWarning,
  onPress,
}: HandoverDetailsRowProps) {
  const styles = useStyles();
  const localization = useLocalization();
  const {t, formatDate} = localization;
  const today = getCalendarDate(useServices().clock.getTimestamp());
  const [role, handedAt, notes] = useWatch({
    control: form.control,
    name: ['recipientRole', 'handedAt', 'notes'],
  });
  const nowText = hasDateWarning
    ? t('handover.datedToday', {date: formatDate(today)})
    : t('common.now');
  const time = handedAt
    ? formatHandoverTime(localization, handedAt, today)
    : nowText;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <AppText
        variant={hasDateWarning ? 'detailStrong' : 'detail'}
        color={hasDateWarning ? 'warning' : 'secondaryText'}
        numberOfLines={2}
        style={styles.text}>
        {joinDetails(role?.trim(), time, notes?.trim())}
      </AppText>
      <AppText variant="detailStrong" color="primary" style={styles.text}>
        {t('handover.details')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  text: {flexShrink: 1},
}));
