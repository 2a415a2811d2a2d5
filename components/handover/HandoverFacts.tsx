import type {ReactNode} from 'react';

import type {Handover} from '../../models/handover';
import {useLocalization} from '../../state/contexts';
import {AppText} from '../generic/AppText';
import {Card} from '../generic/Card';
import {LabeledValue} from '../generic/LabeledValue';

interface HandoverFactsProps {
  handover: Handover;
  /** Ends the card. */
  children: ReactNode;
}

export function HandoverFacts({handover, children}: HandoverFactsProps) {
  const {t, formatDateTime} = useLocalization();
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
      <LabeledValue label={t('common.notes')}>{handover.notes}</LabeledValue>
      {children}
    </Card>
  );
}
