import {useNavigation} from '@react-navigation/native';
import {useWatch} from 'react-hook-form';

import {useLocalization} from '../../state/contexts';
import {useCloseScreen} from '../../state/useCloseScreen';
import {FormScreen} from '../forms/FormScreen';
import {Button} from '../generic/Button';
import {ButtonRow} from '../generic/ButtonRow';
import type {StackProps} from '../routes';
import {BagFields} from './BagFields';
import {NewBagQueryScreen, type NewBagData} from './NewBagQueryScreen';
import {useMeasurementFocus} from './useBagForm';
import {useNewBagForm} from './useNewBagForm';

function NewBagForm({event, sections, defaults, customLabel}: NewBagData) {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const {form, saveAndClose, saveAndContinue} = useNewBagForm(event, defaults);
  const bagId = useWatch({control: form.control, name: 'id'});
  useMeasurementFocus(form);

  function openHazardForm() {
    navigation.navigate('NewHazard', {
      eventId: event.id,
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
      scrollResetKey={bagId}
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
      <BagFields
        form={form}
        sections={sections}
        suggestion={
          customLabel
            ? {label: customLabel, defaultLabel: defaults.label}
            : undefined
        }
        autoFocus
        onSplit={closeScreen}
      />
    </FormScreen>
  );
}

export function NewBagScreen({route}: StackProps<'NewBag'>) {
  const {t} = useLocalization();
  return (
    <NewBagQueryScreen title={t('bags.newTitle')} {...route.params}>
      {data => <NewBagForm {...data} />}
    </NewBagQueryScreen>
  );
}
