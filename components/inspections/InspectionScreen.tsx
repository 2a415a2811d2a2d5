import {useState} from 'react';
import {useFieldArray, useWatch} from 'react-hook-form';
import {View} from 'react-native';

import {useLocalization, useServices} from '../../state/contexts';
import {ChoiceField} from '../forms/ChoiceField';
import {TimestampField} from '../forms/DateFields';
import {FormScreen} from '../forms/FormScreen';
import {PastCleanupNotice} from '../forms/PastCleanupNotice';
import {TextField} from '../forms/TextField';
import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {GroupHeading} from '../generic/GroupHeading';
import {Notice} from '../generic/Notice';
import {QueryScreen} from '../generic/QueryView';
import {PhotoField} from '../photos/PhotoField';
import {HazardNotesNotice} from '../records/HazardNotesNotice';
import type {StackProps} from '../routes';
import {EarlierSpotsField} from './EarlierSpotsField';
import {InspectedSectionRow} from './InspectedSectionRow';
import {InspectionButtons} from './InspectionButtons';
import {SpotFields} from './SpotFields';
import {
  useInspectedSection,
  type InspectedSection,
} from './useInspectedSection';
import {useInspectionForm} from './useInspectionForm';

function InspectionFields({
  section,
  eventDate,
  beforePhoto,
  unresolvedSpots,
  nextSection,
}: InspectedSection) {
  const {t} = useLocalization();
  const {generateId} = useServices();
  const form = useInspectionForm(section);
  const spots = useFieldArray({control: form.control, name: 'spots'});
  const hasSpots = spots.fields.length > 0;
  const [result, resolvedSpotIds] = useWatch({
    control: form.control,
    name: ['result', 'resolvedSpotIds'],
  });
  const [resultWithoutSpots, setResultWithoutSpots] = useState(result);
  const openSpotCount = unresolvedSpots.filter(
    spot => !resolvedSpotIds.includes(spot.id),
  ).length;

  function addSpot() {
    if (!hasSpots) {
      setResultWithoutSpots(result);
    }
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

  function removeSpot(index: number) {
    if (spots.fields.length === 1) {
      form.methods.setValue('result', resultWithoutSpots);
    }
    spots.remove(index);
  }

  return (
    <FormScreen
      title={t('inspections.title')}
      form={form}
      buttons={
        <InspectionButtons
          form={form}
          section={section}
          nextSection={nextSection}
        />
      }>
      <InspectedSectionRow section={section} beforePhoto={beforePhoto} />
      <PastCleanupNotice
        control={form.control}
        name="inspectedAt"
        eventDate={eventDate}
      />
      <HazardNotesNotice notes={section.hazardNotes} />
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
          onRemove={() => removeSpot(index)}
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
  const query = useInspectedSection(sectionId);
  return (
    <QueryScreen title={t('inspections.title')} query={query} hasForm>
      {data => <InspectionFields {...data} />}
    </QueryScreen>
  );
}
