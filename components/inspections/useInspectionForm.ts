import {getNewRecordDraftKey} from '../../models/draft';
import {createInspectionFormSchema} from '../../models/inspection';
import type {SectionRow} from '../../models/section';
import {useLocalization, useServices} from '../../state/contexts';
import {useRecordForm} from '../../state/forms/useRecordForm';

export type InspectionForm = ReturnType<typeof useInspectionForm>;

export function useInspectionForm(section: SectionRow) {
  const {t} = useLocalization();
  const {generateId, clock} = useServices();
  return useRecordForm({
    schema: createInspectionFormSchema(
      () => clock.getTimestamp(),
      section.lastInspectedAt,
    ),
    getDefaultValues: () => ({
      id: generateId(),
      sectionId: section.id,
      result:
        section.status === 'needs_recleaning'
          ? section.status
          : ('clean' as const),
      notes: '',
      inspectedAt: null,
      newPhotos: [],
      spots: [],
      resolvedSpotIds: [],
    }),
    getDiscardTitle: () =>
      t('form.discardQuestion.inspection', {name: section.name}),
    draft: {
      formName: 'inspection',
      key: getNewRecordDraftKey('inspection', section.id),
      eventId: section.eventId,
      sectionId: section.id,
    },
    getPhotos: values => [
      ...values.newPhotos,
      ...values.spots.flatMap(spot => spot.newPhotos),
    ],
  });
}
