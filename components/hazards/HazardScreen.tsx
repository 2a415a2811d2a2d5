import {getEditDraftKey} from '../../models/draft';
import type {HazardRow} from '../../models/hazard';
import type {Photo} from '../../models/photo';
import type {Section} from '../../models/section';
import {useLocalization} from '../../state/contexts';
import {useRepositoryQuery} from '../../state/queries';
import {getHazardTitle} from '../../translation/recordText';
import {FieldRow} from '../forms/FieldRow';
import {FormScreen} from '../forms/FormScreen';
import {Button} from '../generic/Button';
import {Card} from '../generic/Card';
import {LabeledValue} from '../generic/LabeledValue';
import {QueryScreen} from '../generic/QueryView';
import {isItemEditable} from '../items/isItemEditable';
import {ItemDetailScreen} from '../items/ItemDetailScreen';
import {LeftItemNotice} from '../items/LeftItemNotice';
import {useDeleteItemAction} from '../items/useDeleteItemAction';
import {SavedPhotos} from '../photos/SavedPhotos';
import type {StackProps} from '../routes';
import {HazardFields} from './HazardFields';
import {useHazardForm} from './useHazardForm';

interface HazardProps {
  hazard: HazardRow;
  photos: Photo[];
}

function HazardEditForm({
  hazard,
  photos,
  sections,
}: HazardProps & {sections: Section[]}) {
  const {t} = useLocalization();
  const {id, eventId} = hazard;
  const name = getHazardTitle(t, hazard);
  const {form, saveHazard} = useHazardForm({
    eventId,
    draftKey: getEditDraftKey('hazard', id),
    discardTitle: t('form.discardQuestion.changes', {name}),
    getDefaultValues: () => ({
      id,
      eventId,
      sectionId: hazard.sectionId,
      category: hazard.category,
      count: String(hazard.count),
      description: hazard.description ?? '',
      secured: hazard.secured,
      notes: hazard.notes ?? '',
      newPhotos: [],
    }),
  });
  const deleteAction = useDeleteItemAction({
    itemType: 'hazard',
    itemId: id,
    name,
    discardChanges: form.discardChanges,
  });
  return (
    <FormScreen
      title={name}
      rightActions={[deleteAction]}
      form={form}
      buttons={<Button label={t('common.save')} onPress={saveHazard} />}>
      <LeftItemNotice itemType="hazard" item={hazard} name={name} />
      <HazardFields form={form} sections={sections} savedPhotos={photos} />
    </FormScreen>
  );
}

function HazardCard({hazard, photos}: HazardProps) {
  const {t, formatDateTime, formatInteger} = useLocalization();
  return (
    <Card>
      <FieldRow>
        <LabeledValue label={t('hazards.category')}>
          {t(`hazardCategory.${hazard.category}`)}
        </LabeledValue>
        <LabeledValue label={t('hazards.count')}>
          {formatInteger(hazard.count)}
        </LabeledValue>
      </FieldRow>
      <FieldRow>
        <LabeledValue label={t('common.section')}>
          {hazard.sectionName}
        </LabeledValue>
        <LabeledValue label={t('bags.item.loggedAt')}>
          {formatDateTime(hazard.createdAt)}
        </LabeledValue>
      </FieldRow>
      <LabeledValue label={t('hazards.containment')}>
        {t(hazard.secured ? 'common.secured' : 'common.notSecured')}
      </LabeledValue>
      <LabeledValue label={t('common.description')}>
        {hazard.description}
      </LabeledValue>
      <SavedPhotos photos={photos} />
    </Card>
  );
}

export function HazardScreen({route}: StackProps<'Hazard'>) {
  const {eventId, hazardId} = route.params;
  const {t} = useLocalization();
  const query = useRepositoryQuery(
    ['hazard', eventId, hazardId],
    async repository => ({
      hazard: await repository.getHazard(hazardId),
      photos: await repository.listOwnerPhotos(hazardId),
      event: await repository.getEvent(eventId),
      sections: await repository.listSections(eventId),
    }),
  );
  return (
    <QueryScreen title={t('hazards.title')} query={query} hasForm>
      {({hazard, photos, event, sections}) =>
        isItemEditable(hazard, event.status) ? (
          <HazardEditForm hazard={hazard} photos={photos} sections={sections} />
        ) : (
          <ItemDetailScreen
            itemType="hazard"
            item={hazard}
            name={getHazardTitle(t, hazard)}
            eventStatus={event.status}>
            <HazardCard hazard={hazard} photos={photos} />
          </ItemDetailScreen>
        )
      }
    </QueryScreen>
  );
}
