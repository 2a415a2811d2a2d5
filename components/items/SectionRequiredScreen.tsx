import {useNavigation} from '@react-navigation/native';

import {useLocalization} from '../../state/contexts';
import {Button} from '../generic/Button';
import {EmptyState} from '../generic/EmptyState';
import {Screen} from '../generic/Screen';

interface SectionRequiredScreenProps {
  title: string;
  eventId: string;
}

/** Replaces the form for a new item while the event has no section. */
export function SectionRequiredScreen({
  title,
  eventId,
}: SectionRequiredScreenProps) {
  const {t} = useLocalization();
  const navigation = useNavigation();
  return (
    <Screen
      title={title}
      backIcon="close"
      footer={
        <Button
          icon="plus"
          label={t('sections.add')}
          onPress={() => navigation.navigate('SectionForm', {eventId})}
        />
      }>
      <EmptyState
        icon="beach"
        title={t('bags.item.noSectionTitle')}
        message={t('bags.item.noSectionMessage')}
      />
    </Screen>
  );
}
