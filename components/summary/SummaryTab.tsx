import {getRemainingWaste} from '../../models/remainingWaste';
import type {EventSummary} from '../../models/summary';
import {useLocalization} from '../../state/contexts';
import {useEventOverview} from '../../state/currentEvent';
import {useRepositoryQuery} from '../../state/queries';
import {EmptyState} from '../generic/EmptyState';
import {QueryView} from '../generic/QueryView';
import {ScreenBody} from '../generic/ScreenBody';
import {ScrollBody} from '../generic/ScrollBody';
import type {TabProps} from '../routes';
import {CollectedCard} from './CollectedCard';
import {ExportButton} from './ExportButton';
import {HazardsCard} from './HazardsCard';
import {IssuesPreview} from './IssuesPreview';
import {RemainingWasteNotice} from './RemainingWasteNotice';
import {SectionChart} from './SectionChart';
import {WasteTypeChart} from './WasteTypeChart';

function isSummaryEmpty(summary: EventSummary): boolean {
  const {totals, hazardCategories} = summary;
  return (
    totals.collected.bagCount + totals.left.bagCount === 0 &&
    hazardCategories.length === 0 &&
    getRemainingWaste(summary).isAllClear
  );
}

export function SummaryTab({navigation}: TabProps<'Summary'>) {
  const {t} = useLocalization();
  const eventId = useEventOverview().event.id;
  const query = useRepositoryQuery(['summary', eventId], repository =>
    repository.getEventSummary(eventId),
  );

  function renderSummary(summary: EventSummary) {
    if (isSummaryEmpty(summary)) {
      return (
        <EmptyState
          icon="chart-bar"
          title={t('summary.emptyTitle')}
          message={t('summary.emptyMessage')}
        />
      );
    }
    const hasCollectedBags = summary.totals.collected.bagCount > 0;
    return (
      <ScrollBody>
        <CollectedCard totals={summary.totals} />
        <RemainingWasteNotice summary={summary} />
        {hasCollectedBags && <WasteTypeChart wasteTypes={summary.wasteTypes} />}
        <HazardsCard categories={summary.hazardCategories} />
        {hasCollectedBags && <SectionChart sections={summary.sections} />}
        <IssuesPreview
          summary={summary}
          onShowAll={() => navigation.navigate('Issues')}
        />
      </ScrollBody>
    );
  }

  return (
    <ScreenBody
      hasBottomInset={false}
      footer={<ExportButton eventId={eventId} />}>
      <QueryView query={query}>{renderSummary}</QueryView>
    </ScreenBody>
  );
}
