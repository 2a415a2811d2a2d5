import {useNavigation} from '@react-navigation/native';

import type {Section} from '../../models/section';
import {useLocalization} from '../../state/contexts';
import {useStores} from '../../state/stores';
import {useCloseScreen} from '../../state/useCloseScreen';
import {Button} from '../generic/Button';
import {ButtonRow} from '../generic/ButtonRow';
import type {StackProps} from '../routes';
import type {InspectionForm} from './useInspectionForm';

interface InspectionButtonsProps {
  form: InspectionForm;
  section: Section;
  nextSection: Section | undefined;
}

/** Save leads back to `section`, and Save and next on to `nextSection`. */
export function InspectionButtons({
  form,
  section,
  nextSection,
}: InspectionButtonsProps) {
  const {t} = useLocalization();
  const {showToast} = useStores().feedback;
  const navigation = useNavigation<StackProps<'Inspection'>['navigation']>();
  const closeScreen = useCloseScreen();

  async function saveInspection(message: string, leaveForm: () => void) {
    const saved = await form.submitForm({
      save: (repository, input) => repository.saveInspection(input),
    });
    if (saved) {
      showToast({message});
      leaveForm();
    }
  }

  function openSection({eventId, id}: Section) {
    navigation.popTo('Section', {eventId, sectionId: id});
  }

  return (
    <ButtonRow>
      <Button
        variant={nextSection ? 'secondary' : 'primary'}
        label={t('common.save')}
        onPress={() => saveInspection(t('inspections.saved'), closeScreen)}
      />
      {nextSection && (
        <Button
          label={t('bags.weighing.saveAndNext')}
          onPress={() =>
            saveInspection(
              t('inspections.savedFor', {name: section.name}),
              () => openSection(nextSection),
            )
          }
        />
      )}
    </ButtonRow>
  );
}
