import {hazardFormSchema, type HazardFormValues} from '../../models/hazard';
import {useLocalization, useServices} from '../../state/contexts';
import {useStores} from '../../state/stores';
import {useCloseScreen} from '../../state/useCloseScreen';
import {useRecordForm} from '../../state/forms/useRecordForm';
import {getHazardTitle} from '../../translation/recordText';

interface HazardFormOptions {
  eventId: string;
  draftKey: string;
  discardTitle: string;
  getDefaultValues(): HazardFormValues;
}

/** `saveHazard` closes the screen on success. */
export function useHazardForm({
  eventId,
  draftKey,
  discardTitle,
  getDefaultValues,
}: HazardFormOptions) {
  const {t} = useLocalization();
  const {showToast} = useStores().feedback;
  const {haptics} = useServices();
  const closeScreen = useCloseScreen();
  const form = useRecordForm({
    schema: hazardFormSchema,
    getDefaultValues,
    getDiscardTitle: () => discardTitle,
    draft: {formName: 'hazard', key: draftKey, eventId},
    getPhotos: values => values.newPhotos,
  });

  async function saveHazard() {
    const saved = await form.submitForm({
      save: (repository, input) => repository.saveHazard(input),
    });
    if (saved) {
      haptics.playConfirmation();
      showToast({
        message: t('common.saved', {name: getHazardTitle(t, saved.input)}),
      });
      closeScreen();
    }
  }

  return {form, saveHazard};
}
