import {
  DEFAULT_HAZARD_COUNT,
  HAZARD_CATEGORIES,
  type HazardFormValues,
  type HazardInput,
} from '../../models/hazard';
import type {Photo} from '../../models/photo';
import type {Section} from '../../models/section';
import {useLocalization} from '../../state/contexts';
import type {RecordForm} from '../../state/forms/useRecordForm';
import {ChoiceField} from '../forms/ChoiceField';
import {SectionField} from '../forms/SectionPicker';
import {TextField} from '../forms/TextField';
import {useField} from '../forms/useField';
import {ListRow} from '../generic/ListRow';
import {HAZARD_CATEGORY_ICONS} from '../records/recordIcons';
import {PhotoField} from '../photos/PhotoField';

interface HazardFieldsProps {
  form: RecordForm<HazardFormValues, HazardInput>;
  sections: Section[];
  savedPhotos?: Photo[];
}

export function HazardFields({form, sections, savedPhotos}: HazardFieldsProps) {
  const {t} = useLocalization();
  const {control} = form;
  const secured = useField<HazardFormValues, HazardInput, boolean>({
    control,
    name: 'secured',
  });
  return (
    <>
      <ChoiceField
        control={control}
        name="category"
        label={t('hazards.category')}
        layout="tile"
        choices={HAZARD_CATEGORIES.map(value => ({
          value,
          label: t(`hazardCategory.${value}`),
          icon: HAZARD_CATEGORY_ICONS[value],
        }))}
      />
      <SectionField control={control} name="sectionId" sections={sections} />
      <TextField
        control={control}
        name="count"
        label={t('hazards.count')}
        placeholder={t('hazards.countPlaceholder', {
          number: DEFAULT_HAZARD_COUNT,
        })}
        kind="integer"
      />
      <ListRow
        title={t('common.secured')}
        subtitle={t('hazards.securedHint')}
        isChecked={secured.value}
        onPress={() => secured.setValue(!secured.value)}
      />
      <TextField
        control={control}
        name="description"
        label={t('common.description')}
        placeholder={t('hazards.descriptionPlaceholder')}
        kind="multiline"
      />
      <PhotoField
        form={form}
        name="newPhotos"
        label={t('photos.title')}
        kind="spot"
        isKindFixed
        savedPhotos={savedPhotos}
      />
      <TextField
        control={control}
        name="notes"
        label={t('common.notes')}
        kind="multiline"
      />
    </>
  );
}
