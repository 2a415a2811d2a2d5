import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';

import type {Section} from '../../models/section';
import {useLocalization} from '../../state/contexts';
import {joinDetails} from '../../translation/recordText';
import {PickerBox} from '../forms/PickerBox';
import {useField, type FieldProps} from '../forms/useField';
import {MenuSheet} from '../generic/MenuSheet';

/** The form value is the section's `sortOrder` among `otherSections`. */
export function OrderField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output, number> & {otherSections: Section[]},
) {
  const {label, otherSections} = props;
  const {t, formatInteger} = useLocalization();
  const field = useField<Values, Output, number>(props);
  const [isOpen, setIsOpen] = useState(false);
  const choiceLabels = [
    t('sections.orderFirst'),
    ...otherSections.map(({name}) => t('sections.orderAfter', {name})),
  ];

  function formatOrder(sortOrder: number): string {
    return joinDetails(formatInteger(sortOrder), choiceLabels[sortOrder - 1]);
  }

  return (
    <>
      <PickerBox
        maxLineCount={2}
        label={label}
        value={formatOrder(field.value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={label}
          items={choiceLabels.map((_, index) => ({
            label: formatOrder(index + 1),
            isSelected: field.value === index + 1,
            onPress: () => field.setValue(index + 1),
          }))}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
