import {useState} from 'react';
import {useWatch} from 'react-hook-form';

import type {Section} from '../../models/section';
import {useLocalization} from '../../state/contexts';
import {FieldError} from '../forms/FieldError';
import {SaveError} from '../forms/SaveError';
import {HandoverButtons} from './HandoverButtons';
import {describeAmount} from './itemAmounts';
import {LeftItemsSheet} from './LeftItemsSheet';
import type {ChecklistSelection} from './useChecklistSelection';
import {useHandoverFeedback} from './useHandoverFeedback';
import type {HandoverForm} from './useHandoverForm';

interface HandoverActionsProps {
  eventId: string;
  form: HandoverForm;
  sections: Section[];
  selection: ChecklistSelection;
}

/** The footer: the two things that can happen to the selected items. */
export function HandoverActions({
  eventId,
  form,
  sections,
  selection,
}: HandoverActionsProps) {
  const localization = useLocalization();
  const {t} = localization;
  const {showConfirmation, offerWeighing} = useHandoverFeedback(eventId);
  const {control, setValue} = form.methods;
  const isLeftSheetOpen = useWatch({control, name: 'isLeftSheetOpen'});
  const [hasSelectionError, setHasSelectionError] = useState(false);
  if (hasSelectionError && !selection.isEmpty) {
    setHasSelectionError(false);
  }

  async function confirmHandover() {
    setHasSelectionError(selection.isEmpty);
    const saved = await form.submitForm({
      save: (repository, input) =>
        repository.confirmHandover({...input, ...selection.getItemIds()}),
      onViolation: violation => {
        switch (violation.code) {
          case 'noItemsSelected':
            setHasSelectionError(true);
            return true;
          case 'measurementsRequired':
            offerWeighing(violation.bags, () =>
              selection.setSelected('bagIds', violation.bags, false),
            );
            return true;
          default:
            return false;
        }
      },
    });
    if (saved) {
      form.resetValues();
      showConfirmation(saved.input);
    }
  }

  function openLeftSheet() {
    setHasSelectionError(selection.isEmpty);
    setValue('isLeftSheetOpen', !selection.isEmpty);
  }

  return (
    <>
      <SaveError message={form.saveError} />
      <FieldError
        message={hasSelectionError ? t('error.noItemsSelected') : null}
      />
      <HandoverButtons
        selectionText={describeAmount(localization, selection.amount)}
        onMarkLeft={openLeftSheet}
        onConfirm={confirmHandover}
      />
      {isLeftSheetOpen && (
        <LeftItemsSheet
          eventId={eventId}
          sections={sections.filter(({id}) => selection.sectionIds.has(id))}
          selection={selection}
          onClose={() => setValue('isLeftSheetOpen', false)}
        />
      )}
    </>
  );
}
