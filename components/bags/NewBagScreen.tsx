import type {NewBagDefaults} from '../../models/bag';
import type {CleanupEvent} from '../../models/event';
import type {Section} from '../../models/section';
import {useLocalization} from '../../state/contexts';
import {useRepositoryQuery} from '../../state/queries';
import {FormScreen} from '../forms/FormScreen';
import {Button} from '../generic/Button';
import {ButtonRow} from '../generic/ButtonRow';
import {DoubleTapGuard} from '../generic/DoubleTapGuard';
import {Notice} from '../generic/Notice';
import {QueryScreen} from '../generic/QueryView';
import {SectionRequiredScreen} from '../items/SectionRequiredScreen';
import type {StackProps} from '../routes';
import {BagFields} from './BagFields';
import {useMeasurementFocus} from './useBagForm';
import {useNewBagForm} from './useNewBagForm';

interface NewBagFormProps extends StackProps<'NewBag'> {
  event: CleanupEvent;
  sections: Section[];
  defaults: NewBagDefaults;
}

function NewBagForm({
  event,
  sections,
  defaults,
  route,
  navigation,
}: NewBagFormProps) {
  const {eventId, sectionId = defaults.sectionId} = route.params;
  const {t} = useLocalization();
  const {form, queuedBag, saveBag, showQueuedBag} = useNewBagForm(event, {
    ...defaults,
    sectionId,
  });
  useMeasurementFocus(form);

  function openHazardForm() {
    navigation.navigate('NewHazard', {
      eventId,
      sectionId: form.methods.getValues('sectionId') || undefined,
    });
  }

  return (
    <FormScreen
      title={t('bags.newTitle')}
      rightActions={[
        {
          icon: 'alert-outline',
          label: t('hazards.add'),
          onPress: openHazardForm,
        },
      ]}
      saveError={form.saveError}
      buttons={
        // A second tap must not save the queued bag that follows.
        <DoubleTapGuard contentKey={queuedBag?.id}>
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('common.save')}
              onPress={() => saveBag('close')}
            />
            <Button
              label={t('bags.saveAndNew')}
              onPress={() => saveBag('continue')}
            />
          </ButtonRow>
        </DoubleTapGuard>
      }>
      {queuedBag && (
        <Notice
          tone="primary"
          icon="undo"
          title={t('bags.undo.queuedTitle', {label: queuedBag.label})}
          message={t('bags.undo.queuedMessage')}
          action={{label: t('bags.undo.discardUndone'), onPress: showQueuedBag}}
        />
      )}
      <BagFields form={form} sections={sections} autoFocus />
    </FormScreen>
  );
}

export function NewBagScreen(props: StackProps<'NewBag'>) {
  const {eventId} = props.route.params;
  const {t} = useLocalization();
  const query = useRepositoryQuery(['newBag', eventId], async repository => ({
    event: await repository.getEvent(eventId),
    sections: await repository.listSections(eventId),
    defaults: await repository.getNewBagDefaults(eventId),
  }));
  const title = t('bags.newTitle');
  return (
    <QueryScreen title={title} query={query} hasForm>
      {data =>
        data.sections.length === 0 ? (
          <SectionRequiredScreen title={title} eventId={eventId} />
        ) : (
          <NewBagForm {...props} {...data} />
        )
      }
    </QueryScreen>
  );
}
