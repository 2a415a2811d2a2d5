import {useState} from 'react';

import type {SectionVisit} from '../../models/statistics';
import {useLocalization} from '../../state/contexts';
import {PickerBox} from '../forms/PickerBox';
import {MenuSheet} from '../generic/MenuSheet';

interface VisitPickerProps {
  visits: SectionVisit[];
  /** Undefined compares before and after within the current visit. */
  visit: SectionVisit | undefined;
  onChange(visit: SectionVisit | undefined): void;
}

export function VisitPicker({visits, visit, onChange}: VisitPickerProps) {
  const {t, formatDate} = useLocalization();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('photos.compareWith');

  function describeChoice(choice: SectionVisit | undefined): string {
    return choice
      ? t('photos.visitOn', {date: formatDate(choice.date)})
      : t('photos.sameVisit');
  }

  return (
    <>
      <PickerBox
        label={label}
        value={describeChoice(visit)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={label}
          items={[undefined, ...visits].map(choice => ({
            label: describeChoice(choice),
            isSelected: choice?.id === visit?.id,
            onPress: () => onChange(choice),
          }))}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
