import {useRef, useState, type ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {
  TextInput,
  useWindowDimensions,
  View,
  type TextInputProps,
} from 'react-native';

import {useLocalization} from '../../state/contexts';
import {createThemedStyles, useColors} from '../../stylesheets/theme';
import {FONTS, textStyles} from '../../stylesheets/typography';
import {AppText} from '../generic/AppText';
import {FieldError} from './FieldError';
import {useFieldStyles} from './fieldStyles';
import {useField, type FieldProps} from './useField';

export const LINE_FONT_SIZE = 17;
/** More characters do not fit half a row of a small phone at the large size. */
const MAX_LARGE_NUMBER_LENGTH = 4;
const LABEL_TOP = 9;
const LABEL_HEIGHT = textStyles.caption.lineHeight ?? 0;

// No `selectTextOnFocus`: Android applies it at the next layout, which can come
// after the first digit, so that the second digit replaces the first.
const INPUT_PROPS = {
  line: {enterKeyHint: 'done'},
  multiline: {multiline: true, textAlignVertical: 'top'},
  decimal: {inputMode: 'decimal'},
  integer: {inputMode: 'numeric'},
} satisfies Record<string, TextInputProps>;

interface TextFieldProps<Values extends FieldValues, Output>
  extends
    FieldProps<Values, Output, string | null>,
    Pick<
      TextInputProps,
      'autoFocus' | 'autoCapitalize' | 'autoCorrect' | 'placeholder'
    > {
  kind?: keyof typeof INPUT_PROPS;
  unit?: string;
  /** An icon button after the input. */
  trailing?: ReactNode;
  /** A row below the input, inside the box. */
  footer?: ReactNode;
  /** Makes the return key "next", which keeps the keyboard open. */
  onNext?(): void;
}

export function TextField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  const {label, kind = 'line', unit, onNext} = props;
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const colors = useColors();
  const {t} = useLocalization();
  const {fontScale} = useWindowDimensions();
  const input = useRef<TextInput>(null);
  const field = useField<Values, Output, string | null>(props, input);
  const [isFocused, setIsFocused] = useState(false);
  const isNumber = kind === 'decimal' || kind === 'integer';
  const isLongNumber =
    isNumber && (field.value ?? '').length > MAX_LARGE_NUMBER_LENGTH;
  const activeColor = isFocused ? 'primary' : 'secondaryText';

  // The input fills the box beneath the label, so the whole box is its target.
  return (
    <View ref={field.containerRef} collapsable={false} style={styles.field}>
      <View
        style={[
          fieldStyles.box,
          styles.box,
          isFocused && fieldStyles.focused,
          field.error !== null && fieldStyles.invalid,
        ]}>
        <View style={styles.inputRow}>
          <TextInput
            ref={input}
            aria-label={label}
            accessibilityHint={field.error ?? unit}
            autoFocus={props.autoFocus}
            autoCapitalize={props.autoCapitalize}
            autoCorrect={props.autoCorrect}
            autoComplete="off"
            placeholder={props.placeholder}
            placeholderTextColor={colors.placeholder}
            cursorColor={colors.primary}
            {...INPUT_PROPS[kind]}
            {...(onNext && {enterKeyHint: 'next', submitBehavior: 'submit'})}
            // The iOS number pads have no return key; this adds one above them.
            inputAccessoryViewButtonLabel={t(
              onNext ? 'common.next' : 'common.done',
            )}
            value={field.value ?? ''}
            onChangeText={field.setValue}
            onSubmitEditing={onNext}
            onFocus={() => {
              setIsFocused(true);
              field.revealField();
            }}
            onBlur={() => setIsFocused(false)}
            style={[
              styles.input,
              styles[kind],
              isLongNumber && styles.longNumber,
              Boolean(props.placeholder) && !field.value && styles.empty,
              {paddingTop: LABEL_TOP + LABEL_HEIGHT * fontScale + 1},
            ]}
          />
          <View aria-hidden style={styles.label}>
            <AppText
              variant="caption"
              color={field.error ? 'error' : activeColor}
              numberOfLines={1}>
              {label}
            </AppText>
          </View>
          {unit ? (
            <AppText
              aria-hidden
              variant="bodyMedium"
              color="secondaryText"
              style={styles.unit}>
              {unit}
            </AppText>
          ) : null}
          {props.trailing}
        </View>
        {props.footer}
      </View>
      <FieldError message={field.error} />
    </View>
  );
}

const numberInput = {fontFamily: FONTS.bold, fontSize: 34, minHeight: 82};

const useStyles = createThemedStyles(colors => ({
  field: {flexGrow: 1},
  box: {flexDirection: 'column', alignItems: 'stretch'},
  inputRow: {flexDirection: 'row', flexGrow: 1, alignItems: 'center'},
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 14,
    paddingBottom: 10,
    color: colors.text,
    fontVariant: ['tabular-nums'],
  },
  line: {fontFamily: FONTS.semiBold, fontSize: LINE_FONT_SIZE},
  multiline: {fontFamily: FONTS.regular, fontSize: 16, minHeight: 88},
  // A placeholder must not look like a value.
  empty: {fontFamily: FONTS.regular, fontSize: 16},
  decimal: numberInput,
  integer: numberInput,
  longNumber: {fontSize: 22},
  label: {
    position: 'absolute',
    top: 2,
    left: 14,
    right: 14,
    paddingTop: LABEL_TOP - 2,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  unit: {alignSelf: 'flex-end', paddingRight: 14, paddingBottom: 16},
}));
