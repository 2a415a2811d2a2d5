import {useFormState, useWatch} from 'react-hook-form';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {MAX_LABEL_LENGTH} from '../../models/bagLabel';
import type {Section} from '../../models/section';
import {useLocalization} from '../../state/contexts';
import {MAX_CONTENT_WIDTH, SCREEN_MARGIN} from '../../stylesheets/metrics';
import {FieldRow} from '../forms/FieldRow';
import {SectionField} from '../forms/SectionPicker';
import {LINE_FONT_SIZE, TextField} from '../forms/TextField';
import {Chip} from '../generic/Chip';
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

/** A long label takes the whole row, and then a smaller font, so that all of it shows. */
function useLabelLayout(label: string) {
  const {width, fontScale} = useWindowDimensions();
  const rowWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * SCREEN_MARGIN;
  const cellWidth = (rowWidth * LABEL_WEIGHT) / (LABEL_WEIGHT + SECTION_WEIGHT);
  const textWidth = estimateTextWidth(label) * LINE_FONT_SIZE * fontScale;
  return {
    isFullWidth: textWidth > cellWidth - FIELD_INSET,
    fontSize:
      LINE_FONT_SIZE * Math.min(1, (rowWidth - FIELD_INSET) / textWidth),
  };
}

export interface LabelFieldsProps {
  form: BagForm;
  sections: Section[];
  /** A label that one tap puts in place of `defaultLabel`, and a second takes back. */
  suggestion?: {label: string; defaultLabel: string};
}

/** The label and the section of a bag. */
export function LabelFields({form, sections, suggestion}: LabelFieldsProps) {
  const {t} = useLocalization();
  const {control, methods} = form;
  const {errors} = useFormState({control});
  const label = useWatch({control, name: 'label'});
  const {isFullWidth, fontSize} = useLabelLayout(
    [...label].slice(0, MAX_LABEL_LENGTH).join(''),
  );
  const isSuggestionUsed = label === suggestion?.label;
  return (
    <>
      <FieldRow
        weights={[LABEL_WEIGHT, SECTION_WEIGHT]}
        isStacked={isFullWidth || 'label' in errors}>
        <TextField
          control={control}
          name="label"
          label={t('bags.label')}
          fontSize={fontSize}
          autoCapitalize="characters"
          autoCorrect={false}
          onNext={() => methods.setFocus('weight')}
        />
        <SectionField control={control} name="sectionId" sections={sections} />
      </FieldRow>
      {suggestion && (
        <Chip
          role="checkbox"
          label={t('bags.continueLabel', {label: suggestion.label})}
          icon={isSuggestionUsed ? 'check' : 'tag-outline'}
          isSelected={isSuggestionUsed}
          onPress={() =>
            methods.setValue(
              'label',
              isSuggestionUsed ? suggestion.defaultLabel : suggestion.label,
              {shouldValidate: true},
            )
          }
          style={styles.suggestion}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({suggestion: {alignSelf: 'flex-start'}});
