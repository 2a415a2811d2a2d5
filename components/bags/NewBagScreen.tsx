import type {NewBagDefaults} from '../../models/bag';
import type {CleanupEvent} from '../../models/event';
import type {Section} from '../../models/section';
import {useLocalization} from '../../state/contexts';
import {useRepositoryQuery} from '../../state/queries';
import {FormScreen} from '../forms/FormScreen';
import {Button} from '../generic/Button';
import {ButtonRow} from '../generic/ButtonRow';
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
  const {form, saveAndClose, saveAndContinue} = useNewBagForm(event, {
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
      form={form}
      buttons={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('common.save')}
            onPress={saveAndClose}
          />
          <Button label={t('bags.saveAndNew')} onPress={saveAndContinue} />
        </ButtonRow>
      }>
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
