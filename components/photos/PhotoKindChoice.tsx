import {PHOTO_KINDS, type PhotoKind} from '../../models/photo';
import {useLocalization} from '../../state/contexts';
import {ChoiceGroup} from '../forms/ChoiceGroup';

interface PhotoKindChoiceProps {
  kind: PhotoKind;
  onChange(kind: PhotoKind): void;
}

export function PhotoKindChoice({kind, onChange}: PhotoKindChoiceProps) {
  const {t} = useLocalization();
  return (
    <ChoiceGroup
      label={t('photos.kindLabel')}
      choices={PHOTO_KINDS.map(value => ({
        value,
        label: t(`photoKind.${value}`),
      }))}
      value={kind}
      onChange={onChange}
    />
  );
}
