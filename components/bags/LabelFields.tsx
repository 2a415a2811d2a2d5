import {useFormState, useWatch} from 'react-hook-form';
import {StyleSheet, useWindowDimensions} from 'react-native';

import type {Section} from '../../models/section';
import {useLocalization} from '../../state/contexts';
import {MAX_CONTENT_WIDTH, SCREEN_MARGIN} from '../../stylesheets/metrics';
import {FieldRow} from '../forms/FieldRow';
import {SectionField} from '../forms/SectionPicker';
import {LINE_FONT_SIZE, TextField} from '../forms/TextField';
import {AppText} from '../generic/AppText';
import type {BagForm} from './useBagForm';

const LABEL_WEIGHT = 5;
const SECTION_WEIGHT = 7;
/** The field's padding and borders, and room for the cursor. */
const FIELD_INSET = 40;
const WIDE_CHARACTER_PATTERN = /[MWmw@%\u1100-\uffff]/;

/** An upper estimate of the width of `text`, in multiples of the font size. */
function estimateTextWidth(text: string): number {
  return [...text].reduce(
    (width, character) =>
      width + (WIDE_CHARACTER_PATTERN.test(character) ? 1.05 : 0.7),
    0,
  );
}

/** A long label takes the whole row. One that overflows it is repeated as wrapping text. */
function useLabelLayout(label: string) {
  const {width, fontScale} = useWindowDimensions();
  const rowWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * SCREEN_MARGIN;
  const cellWidth = (rowWidth * LABEL_WEIGHT) / (LABEL_WEIGHT + SECTION_WEIGHT);
  const textWidth = estimateTextWidth(label) * LINE_FONT_SIZE * fontScale;
  return {
    isFullWidth: textWidth > cellWidth - FIELD_INSET,
    isOverflowing: textWidth > rowWidth - FIELD_INSET,
  };
}

interface LabelFieldsProps {
  form: BagForm;
  sections: Section[];
}

/** The label and the section of a bag. */
export function LabelFields({form, sections}: LabelFieldsProps) {
  const {t} = useLocalization();
  const {control, methods} = form;
  const {errors} = useFormState({control});
  const label = useWatch({control, name: 'label'});
  const {isFullWidth, isOverflowing} = useLabelLayout(label);
  return (
    <FieldRow
      weights={[LABEL_WEIGHT, SECTION_WEIGHT]}
      isStacked={isFullWidth || 'label' in errors}>
      <TextField
        control={control}
        name="label"
        label={t('bags.label')}
        footer={
          isOverflowing && (
            <AppText
              aria-hidden
              variant="detail"
              color="secondaryText"
              numberOfLines={3}
              style={styles.wrappedLabel}>
              {label}
            </AppText>
          )
        }
        autoCapitalize="characters"
        autoCorrect={false}
        onNext={() => methods.setFocus('weight')}
      />
      <SectionField control={control} name="sectionId" sections={sections} />
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  wrappedLabel: {paddingHorizontal: 14, paddingBottom: 10},
});
