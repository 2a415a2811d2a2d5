import {useNavigation} from '@react-navigation/native';

import type {Photo} from '../../models/photo';
import type {Section} from '../../models/section';
import {useLocalization} from '../../state/contexts';
import {formatPhotoName} from '../../translation/photoText';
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
  const localization = useLocalization();
  const navigation = useNavigation();
  if (!beforePhoto) {
    return <ListRow title={section.name} subtitle={section.startCondition} />;
  }
  return (
    <ListRow
      title={section.name}
      subtitle={formatPhotoName(localization, beforePhoto)}
      leading={<SectionThumbnail fileUri={beforePhoto.fileUri} />}
      hasChevron
      onPress={() => navigation.navigate('Photo', {photoId: beforePhoto.id})}
    />
  );
}
