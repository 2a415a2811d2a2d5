import {isEventEditable} from '../../models/event';
import {getNewPhotoKind, type SectionRow} from '../../models/section';
import type {SectionVisit} from '../../models/statistics';
import type {Repository} from '../../services/repository/types';
import {useLocalization} from '../../state/contexts';
import {useRepositoryQuery} from '../../state/queries';
import {formatBagTotals} from '../../translation/totalsText';
import {SectionPicker} from '../forms/SectionPicker';
import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {Card} from '../generic/Card';
import {EmptyState} from '../generic/EmptyState';
import {LabeledValue} from '../generic/LabeledValue';
import {Notice} from '../generic/Notice';
import {QueryScreen} from '../generic/QueryView';
import {Screen} from '../generic/Screen';
import {ScrollBody} from '../generic/ScrollBody';
import type {StackProps, StackRoutes} from '../routes';
import {PollutionMeter} from '../records/PollutionMeter';
import {compareBeforeAndAfter, compareVisits} from './comparisonSides';
import {PhotoComparison} from './PhotoComparison';
import {PhotoImportStatus} from './PhotoImportStatus';
import {useSectionPhotoCapture} from './useSectionPhotoCapture';
import {VisitPicker} from './VisitPicker';

/** After a change of section, `sectionId` still identifies the chosen visit. */
async function findVisit(
  repository: Repository,
  visits: SectionVisit[],
  sectionId: string,
) {
  const {eventId} = await repository.getSectionRow(sectionId);
  return (
    visits.find(visit => visit.id === sectionId) ??
    visits.find(visit => visit.eventId === eventId)
  );
}

/** `section` is undefined for an event without sections. */
async function readComparison(
  repository: Repository,
  {eventId, sectionId, earlierSectionId}: StackRoutes['Compare'],
) {
  const event = await repository.getEvent(eventId);
  const sections = await repository.listSectionRows(eventId);
  const section = sections.find(({id}) => id === sectionId) ?? sections[0];
  const visits = section ? await repository.listSectionVisits(section.id) : [];
  const visit = earlierSectionId
    ? await findVisit(repository, visits, earlierSectionId)
    : undefined;
  return {
    sections,
    section,
    photos: section ? await repository.listSectionPhotos(section.id) : [],
    visits,
    earlierVisit: visit && {
      ...visit,
      photos: await repository.listSectionPhotos(visit.id),
    },
    isEditable: isEventEditable(event.status),
  };
}

type SectionComparisonProps = Awaited<ReturnType<typeof readComparison>> & {
  section: SectionRow;
  onChange(params: Partial<StackRoutes['Compare']>): void;
};

function ComparisonFacts({
  section,
  title,
}: {
  section: SectionRow;
  title?: string;
}) {
  const localization = useLocalization();
  const {t} = localization;
  const {pollutionLevel, startCondition} = section;
  return (
    <Card>
      {title ? (
        <AppText role="heading" variant="rowTitle">
          {title}
        </AppText>
      ) : null}
      {pollutionLevel || startCondition ? (
        <LabeledValue label={t('sections.startCondition')}>
          {pollutionLevel && <PollutionMeter level={pollutionLevel} />}
          {startCondition ? <AppText>{startCondition}</AppText> : null}
        </LabeledValue>
      ) : null}
      <LabeledValue label={t('sections.collectedHere')}>
        <AppText variant="bodyStrong">
          {formatBagTotals(localization, section)}
        </AppText>
      </LabeledValue>
    </Card>
  );
}

function SectionComparison({
  sections,
  section,
  photos,
  visits,
  earlierVisit,
  isEditable,
  onChange,
}: SectionComparisonProps) {
  const localization = useLocalization();
  const {t} = localization;
  const {startCapture, imports, isImporting, captureSheet} =
    useSectionPhotoCapture(section.id);
  const hasBeforePhoto = photos.some(photo => photo.kind === 'before');
  const newPhotoKind = getNewPhotoKind(section.status);
  const comparison = earlierVisit
    ? compareVisits(localization, earlierVisit, {photos, newPhotoKind})
    : compareBeforeAndAfter(localization, photos);
  const addPhotoAction = {
    icon: 'camera-plus-outline',
    label: t('photos.add'),
    onPress: () => startCapture(hasBeforePhoto ? 'after' : newPhotoKind),
  } as const;
  return (
    <Screen
      title={t('photos.compare')}
      rightActions={isEditable ? [addPhotoAction] : []}>
      <ScrollBody>
        <SectionPicker
          sections={sections}
          sectionId={section.id}
          onChange={sectionId => onChange({sectionId})}
        />
        {visits.length > 0 && (
          <VisitPicker
            visits={visits}
            visit={earlierVisit}
            onChange={visit => onChange({earlierSectionId: visit?.id})}
          />
        )}
        {isImporting && (
          <Notice tone="primary" icon="timer-sand" title={t('photos.saving')} />
        )}
        <PhotoImportStatus imports={imports} />
        <PhotoComparison
          {...comparison}
          onCapture={isEditable ? startCapture : undefined}
        />
        {earlierVisit && (
          <ComparisonFacts
            section={earlierVisit}
            title={comparison.sides[0].title}
          />
        )}
        <ComparisonFacts
          section={section}
          title={earlierVisit && comparison.sides[1].title}
        />
      </ScrollBody>
      {captureSheet}
    </Screen>
  );
}

export function CompareScreen({route, navigation}: StackProps<'Compare'>) {
  const {eventId} = route.params;
  const {t} = useLocalization();
  const title = t('photos.compare');
  const query = useRepositoryQuery(['compare', route.params], repository =>
    readComparison(repository, route.params),
  );
  return (
    <QueryScreen title={title} query={query}>
      {({section, ...comparison}) =>
        section ? (
          <SectionComparison
            {...comparison}
            section={section}
            onChange={navigation.setParams}
          />
        ) : (
          <Screen title={title}>
            <EmptyState
              icon="compare"
              title={t('photos.noSectionsTitle')}
              message={t('photos.noSectionsMessage')}>
              {comparison.isEditable && (
                <Button
                  icon="plus"
                  label={t('sections.add')}
                  onPress={() => navigation.navigate('SectionForm', {eventId})}
                />
              )}
            </EmptyState>
          </Screen>
        )
      }
    </QueryScreen>
  );
}
