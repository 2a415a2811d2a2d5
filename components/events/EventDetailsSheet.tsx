import type {CleanupEvent} from '../../models/event';
import {useLocalization} from '../../state/contexts';
import {Card} from '../generic/Card';
import {LabeledValue} from '../generic/LabeledValue';
import {Sheet} from '../generic/Sheet';

interface EventDetailsSheetProps {
  event: CleanupEvent;
  onDismiss(): void;
}

export function EventDetailsSheet({event, onDismiss}: EventDetailsSheetProps) {
  const {t, formatLongDate} = useLocalization();
  return (
    <Sheet title={event.name} onDismiss={onDismiss}>
      <Card>
        <LabeledValue label={t('common.date')}>
          {formatLongDate(event.date)}
        </LabeledValue>
        <LabeledValue label={t('common.status')}>
          {t(`eventStatus.${event.status}`)}
        </LabeledValue>
        <LabeledValue label={t('events.place')}>{event.place}</LabeledValue>
        <LabeledValue label={t('common.notes')}>{event.notes}</LabeledValue>
      </Card>
    </Sheet>
  );
}
