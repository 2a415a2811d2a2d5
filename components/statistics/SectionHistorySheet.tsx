import {useNavigation} from '@react-navigation/native';

import type {SectionVisit} from '../../models/statistics';
import type {WeightUnit} from '../../models/weight';
import {Card} from '../generic/Card';
import {Sheet} from '../generic/Sheet';
import {SheetRows} from '../generic/SheetRows';
import {SectionVisitRow} from '../records/SectionVisitRow';
import {VisitChart} from './VisitChart';

interface SectionHistorySheetProps {
  /** Newest first. Not empty. */
  visits: SectionVisit[];
  unit: WeightUnit;
  onDismiss(): void;
}

export function SectionHistorySheet({
  visits,
  unit,
  onDismiss,
}: SectionHistorySheetProps) {
  const navigation = useNavigation();
  const startedVisits = visits.filter(({status}) => status !== 'not_started');
  return (
    <Sheet title={visits[0]!.name} onDismiss={onDismiss}>
      {startedVisits.length > 1 && (
        <Card>
          <VisitChart visits={startedVisits} unit={unit} />
        </Card>
      )}
      <SheetRows
        rows={visits}
        renderRow={(visit, position) => (
          <SectionVisitRow
            visit={visit}
            position={position}
            onPress={() => {
              onDismiss();
              navigation.navigate('Section', {
                eventId: visit.eventId,
                sectionId: visit.id,
              });
            }}
          />
        )}
      />
    </Sheet>
  );
}
