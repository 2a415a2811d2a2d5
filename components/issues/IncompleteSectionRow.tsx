import {useNavigation} from '@react-navigation/native';

import type {SectionRow} from '../../models/section';
import {getCalendarDate, type Timestamp} from '../../models/time';
import {useLocalization} from '../../state/contexts';
import {useEventOverview} from '../../state/currentEvent';
import {joinDetails} from '../../translation/recordText';
import {ListRow, type RowPosition} from '../generic/ListRow';
import {SectionThumbnail} from '../photos/SectionThumbnail';

interface IncompleteSectionRowProps {
  section: SectionRow;
  position?: RowPosition;
}

export function IncompleteSectionRow({
  section,
  position,
}: IncompleteSectionRowProps) {
  const {t, formatDate, formatTime} = useLocalization();
  const {event} = useEventOverview();
  const navigation = useNavigation();
  const {
    id: sectionId,
    eventId,
    unresolvedSpotCount,
    lastInspectedAt,
  } = section;

  function describeInspection(inspectedAt: Timestamp): string {
    const date = getCalendarDate(inspectedAt);
    return date === event.date
      ? t('issues.inspectedAtTime', {time: formatTime(inspectedAt)})
      : t('issues.inspectedOnDate', {date: formatDate(date)});
  }

  return (
    <ListRow
      title={section.name}
      subtitle={joinDetails(
        unresolvedSpotCount > 0
          ? t('count.spotsLeft', {count: unresolvedSpotCount})
          : t('sectionStatus.needs_recleaning'),
        lastInspectedAt && describeInspection(lastInspectedAt),
      )}
      leading={<SectionThumbnail fileUri={section.coverFileUri} />}
      hasChevron
      position={position}
      onPress={() => navigation.navigate('Section', {eventId, sectionId})}
    />
  );
}
