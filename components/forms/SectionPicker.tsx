import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {View} from 'react-native';

import type {Section} from '../../models/section';
import {useLocalization} from '../../state/contexts';
import {MenuSheet} from '../generic/MenuSheet';
import {FieldError} from './FieldError';
import {PickerBox} from './PickerBox';
import {useField, type FieldProps} from './useField';

interface SectionPickerProps {
  sections: Section[];
  sectionId: string;
  isInvalid?: boolean;
  onChange(sectionId: string): void;
}

export function SectionPicker({
  sections,
  sectionId,
  isInvalid,
  onChange,
}: SectionPickerProps) {
  const {t} = useLocalization();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerBox
        label={t('common.section')}
        value={sections.find(section => section.id === sectionId)?.name ?? null}
        maxLineCount={2}
        isInvalid={isInvalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={t('common.section')}
          items={sections.map(section => ({
            label: section.name,
            isSelected: section.id === sectionId,
            onPress: () => onChange(section.id),
          }))}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** The form value is a section ID, or the empty string before a choice. */
export function SectionField<Values extends FieldValues, Output>(
  props: Omit<FieldProps<Values, Output, string>, 'label'> & {
    sections: Section[];
  },
) {
  const field = useField<Values, Output, string>(props);
  return (
    <View ref={field.containerRef} collapsable={false}>
      <SectionPicker
        sections={props.sections}
        sectionId={field.value}
        isInvalid={field.error !== null}
        onChange={field.setValue}
      />
      <FieldError message={field.error} />
    </View>
  );
}
