import type {HandoverRow} from '../../models/handover';
import {useLocalization} from '../../state/contexts';
import {AppText} from '../generic/AppText';
import {Card} from '../generic/Card';
import {LabeledValue} from '../generic/LabeledValue';
import {describeAmount} from './itemAmounts';

export function HandoverFacts({handover}: {handover: HandoverRow}) {
  const localization = useLocalization();
  const {t, formatDateTime} = localization;
  return (
    <Card>
      <LabeledValue label={t('handover.recipient')}>
        <AppText variant="title">{handover.recipientName}</AppText>
      </LabeledValue>
      <LabeledValue label={t('handover.role')}>
        {handover.recipientRole}
      </LabeledValue>
      <LabeledValue label={t('common.time')}>
        {formatDateTime(handover.handedAt)}
      </LabeledValue>
      <LabeledValue label={t('itemStatus.handed_over')}>
        {describeAmount(localization, handover)}
      </LabeledValue>
      <LabeledValue label={t('common.notes')}>{handover.notes}</LabeledValue>
    </Card>
  );
}
