import {getNewRecordDraftKey} from '../../models/draft';
import type {Section} from '../../models/section';
import {useLocalization, useServices} from '../../state/contexts';
import {useRepositoryQuery} from '../../state/queries';
import {FormScreen} from '../forms/FormScreen';
import {Button} from '../generic/Button';
import {QueryScreen} from '../generic/QueryView';
import {SectionRequiredScreen} from '../items/SectionRequiredScreen';
import type {StackProps} from '../routes';
import {HazardFields} from './HazardFields';
import {useHazardForm} from './useHazardForm';

interface NewHazardFormProps {
  eventId: string;
  sectionId: string | null;
  sections: Section[];
}

function NewHazardForm({eventId, sectionId, sections}: NewHazardFormProps) {
  const {t} = useLocalization();
  const {generateId} = useServices();
  const {form, saveHazard} = useHazardForm({
    eventId,
    draftKey: getNewRecordDraftKey('hazard', eventId),
    discardTitle: t('form.discardQuestion.hazard'),
    getDefaultValues: () => ({
      id: generateId(),
      eventId,
      sectionId: sectionId ?? '',
      category: null,
      count: '',
      description: '',
      secured: false,
      notes: '',
      newPhotos: [],
    }),
  });
  return (
    <FormScreen
      title={t('hazards.newTitle')}
      form={form}
      buttons={<Button label={t('common.save')} onPress={saveHazard} />}>
      <HazardFields form={form} sections={sections} />
    </FormScreen>
  );
}

export function NewHazardScreen({route}: StackProps<'NewHazard'>) {
  const {eventId, sectionId} = route.params;
  const {t} = useLocalization();
  const query = useRepositoryQuery(
    ['newHazard', eventId, sectionId],
    async repository => ({
      sections: await repository.listSections(eventId),
      sectionId: sectionId ?? (await repository.getNewHazardSectionId(eventId)),
    }),
  );
  const title = t('hazards.newTitle');
  return (
    <QueryScreen title={title} query={query} hasForm>
      {data =>
        data.sections.length === 0 ? (
          <SectionRequiredScreen title={title} eventId={eventId} />
        ) : (
          <NewHazardForm eventId={eventId} {...data} />
        )
      }
    </QueryScreen>
  );
}
