import {useFieldArray, useWatch} from 'react-hook-form';
import {View} from 'react-native';

import type {RemainingSpot} from '../../models/inspection';
import type {Photo} from '../../models/photo';
import type {Section} from '../../models/section';
import type {Repository} from '../../services/repository/types';
import {useLocalization, useServices} from '../../state/contexts';
import {useStores} from '../../state/stores';
import {useRepositoryQuery} from '../../state/queries';
import {useCloseScreen} from '../../state/useCloseScreen';
import {ChoiceField} from '../forms/ChoiceField';
import {TimestampField} from '../forms/DateFields';
import {FormScreen} from '../forms/FormScreen';
import {TextField} from '../forms/TextField';
import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {GroupHeading} from '../generic/GroupHeading';
import {Notice} from '../generic/Notice';
import {QueryScreen} from '../generic/QueryView';
import {PhotoField} from '../photos/PhotoField';
import type {StackProps} from '../routes';
import {EarlierSpotsField} from './EarlierSpotsField';
import {InspectedSectionRow} from './InspectedSectionRow';
import {SpotFields} from './SpotFields';
import {useInspectionForm} from './useInspectionForm';

interface InspectedSection {
  section: Section;
  beforePhoto: Photo | undefined;
  unresolvedSpots: RemainingSpot[];
}

async function readInspectedSection(
  repository: Repository,
  sectionId: string,
): Promise<InspectedSection> {
  const [section, photos, inspections] = await Promise.all([
    repository.getSectionRow(sectionId),
    repository.listSectionPhotos(sectionId),
    repository.listInspections(sectionId),
  ]);
  return {
    section,
    beforePhoto: photos.find(photo => photo.kind === 'before'),
    unresolvedSpots: inspections
      .flatMap(inspection => inspection.spots)
      .filter(spot => !spot.resolved),
  };
}

function InspectionFields({
  section,
  beforePhoto,
  unresolvedSpots,
}: InspectedSection) {
  const {t} = useLocalization();
  const {showToast} = useStores().feedback;
  const {generateId} = useServices();
  const closeScreen = useCloseScreen();
  const form = useInspectionForm(section);
  const spots = useFieldArray({control: form.control, name: 'spots'});
  const hasSpots = spots.fields.length > 0;
  const [result, resolvedSpotIds] = useWatch({
    control: form.control,
    name: ['result', 'resolvedSpotIds'],
  });
  const openSpotCount = unresolvedSpots.filter(
    spot => !resolvedSpotIds.includes(spot.id),
  ).length;

  function addSpot() {
    form.methods.setValue('result', 'needs_recleaning');
    spots.append(
      {
        id: generateId(),
        type: 'remaining_point',
        description: '',
        newPhotos: [],
      },
      {focusName: `spots.${spots.fields.length}.description`},
    );
  }

  function saveInspection() {
    form.submitForm({
      save: (repository, input) => repository.saveInspection(input),
      onSaved: () => {
        showToast({message: t('inspections.saved')});
        closeScreen();
      },
    });
  }

  return (
    <FormScreen
      title={t('inspections.title')}
      form={form}
      buttons={<Button label={t('common.save')} onPress={saveInspection} />}>
      <InspectedSectionRow section={section} beforePhoto={beforePhoto} />
      {section.hazardNotes ? (
        <Notice
          tone="warning"
          icon="alert"
          title={t('sections.hazardNotes')}
          message={section.hazardNotes}
        />
      ) : null}
      {unresolvedSpots.length > 0 && (
        <EarlierSpotsField form={form} spots={unresolvedSpots} />
      )}
      <ChoiceField
        control={form.control}
        name="result"
        label={t('inspections.result')}
        choices={[
          {
            value: 'clean',
            label: t('inspectionResult.clean'),
            icon: 'check-all',
            disabled: hasSpots,
          },
          {
            value: 'needs_recleaning',
            label: t('inspectionResult.needs_recleaning'),
            icon: 'refresh',
          },
        ]}
      />
      {result === 'clean' && openSpotCount > 0 && (
        <Notice
          tone="warning"
          icon="flag"
          title={t('inspections.spotsStayOpen', {count: openSpotCount})}
        />
      )}
      {hasSpots && (
        <AppText variant="detail" color="secondaryText">
          {t('fieldError.cleanWithSpots')}
        </AppText>
      )}
      {spots.fields.map((spot, index) => (
        <SpotFields
          key={spot.id}
          form={form}
          index={index}
          onRemove={() => spots.remove(index)}
        />
      ))}
      <Button
        variant="secondary"
        icon="map-marker-plus-outline"
        label={t('inspections.addSpot')}
        onPress={addSpot}
      />
      <PhotoField
        form={form}
        name="newPhotos"
        label={t('inspections.afterPhotos')}
        kind="after"
        isKindFixed
      />
      <View>
        <GroupHeading title={t('inspections.inspectedAt')} />
        <TimestampField control={form.control} name="inspectedAt" />
      </View>
      <TextField
        control={form.control}
        name="notes"
        label={t('common.notes')}
        kind="multiline"
      />
    </FormScreen>
  );
}

export function InspectionScreen({route}: StackProps<'Inspection'>) {
  const {sectionId} = route.params;
  const {t} = useLocalization();
  const query = useRepositoryQuery(['inspectionForm', sectionId], repository =>
    readInspectedSection(repository, sectionId),
  );
  return (
    <QueryScreen title={t('inspections.title')} query={query} hasForm>
      {data => <InspectionFields {...data} />}
    </QueryScreen>
  );
}
