import {useNavigation} from '@react-navigation/native';

import {canMarkCleaned, type Section} from '../../models/section';
import {useLocalization} from '../../state/contexts';
import {useStores} from '../../state/stores';
import {useAction} from '../../state/useAction';
import {Button} from '../generic/Button';
import {ButtonRow} from '../generic/ButtonRow';

/** The next step of a section that is not inspected clean. */
export function SectionActions({section}: {section: Section}) {
  const {id: sectionId, eventId, status} = section;
  const {t} = useLocalization();
  const {showToast} = useStores().feedback;
  const navigation = useNavigation();
  const runAction = useAction();

  function openInspection() {
    navigation.navigate('Inspection', {eventId, sectionId});
  }

  async function markCleaned(onMarked: () => void) {
    if (
      await runAction(repository => repository.markSectionCleaned(sectionId))
    ) {
      onMarked();
    }
  }

  if (!canMarkCleaned(status)) {
    return (
      <Button
        icon="clipboard-search-outline"
        label={t('sections.startInspection')}
        onPress={openInspection}
      />
    );
  }
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('sections.markCleaned')}
        onPress={() =>
          markCleaned(() => showToast({message: t('sections.markedCleaned')}))
        }
      />
      <Button
        label={t('sections.cleanAndInspect')}
        onPress={() => markCleaned(openInspection)}
      />
    </ButtonRow>
  );
}
