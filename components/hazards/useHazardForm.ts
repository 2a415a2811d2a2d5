import {useNavigation} from '@react-navigation/native';

import {hazardFormSchema, type HazardFormValues} from '../../models/hazard';
import {useLocalization, useServices} from '../../state/contexts';
import {showToast} from '../../state/feedbackStore';
import {useRecordForm} from '../../state/useRecordForm';
import {getHazardTitle} from '../../translation/recordText';

interface HazardFormOptions {
  eventId: string;
  draftKey: string;
  getDefaultValues(): HazardFormValues;
}

/** `saveHazard` closes the screen on success. */
export function useHazardForm({
  eventId,
  draftKey,
  getDefaultValues,
}: HazardFormOptions) {
  const {t} = useLocalization();
  const {haptics} = useServices();
  const navigation = useNavigation();
  const form = useRecordForm({
    schema: hazardFormSchema,
    getDefaultValues,
    draft: {formName: 'hazard', key: draftKey, eventId, sectionId: null},
    getPhotos: values => values.newPhotos,
  });

  function saveHazard() {
    form.submitForm({
      save: (repository, input) => repository.saveHazard(input),
      onSaved: hazard => {
        haptics.playConfirmation();
        showToast({
          message: t('common.saved', {name: getHazardTitle(t, hazard)}),
        });
        navigation.goBack();
      },
    });
  }

  return {form, saveHazard};
}
