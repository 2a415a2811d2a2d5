import {useNavigation} from '@react-navigation/native';

import type {Photo} from '../../models/photo';
import type {Section} from '../../models/section';
import {useLocalization} from '../../state/contexts';
import {ListRow} from '../generic/ListRow';
import {SectionThumbnail} from '../photos/SectionThumbnail';

interface InspectedSectionRowProps {
  section: Section;
  beforePhoto: Photo | undefined;
}

export function InspectedSectionRow({
  section,
  beforePhoto,
}: InspectedSectionRowProps) {
  const {t, formatTime} = useLocalization();
  const navigation = useNavigation();
  if (!beforePhoto) {
    return <ListRow title={section.name} subtitle={section.startCondition} />;
  }
  return (
    <ListRow
      title={section.name}
      subtitle={t('photos.name.before', {
        time: formatTime(beforePhoto.takenAt),
      })}
      leading={<SectionThumbnail fileUri={beforePhoto.fileUri} />}
      hasChevron
      onPress={() => navigation.navigate('Photo', {photoId: beforePhoto.id})}
    />
  );
}
