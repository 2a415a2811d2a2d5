import {isEventEditable} from '../../models/event';
import type {Photo} from '../../models/photo';
import type {SectionRow} from '../../models/section';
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
import type {StackProps} from '../routes';
import {PollutionMeter} from '../records/PollutionMeter';
import {compareBeforeAndAfter} from './comparisonSides';
import {PhotoComparison} from './PhotoComparison';
import {PhotoImportStatus} from './PhotoImportStatus';
import {useSectionPhotoCapture} from './useSectionPhotoCapture';

interface Comparison {
  sections: SectionRow[];
  section: SectionRow;
  photos: Photo[];
  isEditable: boolean;
}

/** `section` is undefined for an event without sections. */
async function readComparison(
  repository: Repository,
  eventId: string,
  sectionId: string | undefined,
) {
  const event = await repository.getEvent(eventId);
  const sections = await repository.listSectionRows(eventId);
  const section = sections.find(({id}) => id === sectionId) ?? sections[0];
  const photos = section ? await repository.listSectionPhotos(section.id) : [];
  return {sections, section, photos, isEditable: isEventEditable(event.status)};
}

function ComparisonFacts({section}: {section: SectionRow}) {
  const localization = useLocalization();
  const {t} = localization;
  const {pollutionLevel, startCondition} = section;
  return (
    <Card>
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
  isEditable,
  onChangeSection,
}: Comparison & {onChangeSection(sectionId: string): void}) {
  const localization = useLocalization();
  const {t} = localization;
  const {startCapture, imports, isImporting, captureSheet} =
    useSectionPhotoCapture(section.id);
  const hasBeforePhoto = photos.some(photo => photo.kind === 'before');
  const addPhotoAction = {
    icon: 'camera-plus-outline',
    label: t('photos.add'),
    onPress: () => startCapture(hasBeforePhoto ? 'after' : 'before'),
  } as const;
  return (
    <Screen
      title={t('photos.compare')}
      rightActions={isEditable ? [addPhotoAction] : []}>
      <ScrollBody>
        <SectionPicker
          sections={sections}
          sectionId={section.id}
          onChange={onChangeSection}
        />
        {isImporting && (
          <Notice tone="primary" icon="timer-sand" title={t('photos.saving')} />
        )}
        <PhotoImportStatus imports={imports} />
        <PhotoComparison
          {...compareBeforeAndAfter(localization, photos)}
          onCapture={isEditable ? startCapture : undefined}
        />
        <ComparisonFacts section={section} />
      </ScrollBody>
      {captureSheet}
    </Screen>
  );
}

export function CompareScreen({route, navigation}: StackProps<'Compare'>) {
  const {eventId, sectionId} = route.params;
  const {t} = useLocalization();
  const title = t('photos.compare');
  const query = useRepositoryQuery(
    ['compare', eventId, sectionId],
    repository => readComparison(repository, eventId, sectionId),
  );
  return (
    <QueryScreen title={title} query={query}>
      {({section, ...comparison}) =>
        section ? (
          <SectionComparison
            {...comparison}
            section={section}
            onChangeSection={id => navigation.setParams({sectionId: id})}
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
