import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useForm, type DefaultValues, type Resolver} from 'react-hook-form';
import type * as z from 'zod';

import type {NewPhoto} from '../../models/photo';
import {getViolation, type RuleViolation} from '../../models/ruleError';
import type {Repository} from '../../services/repository/types';
import {describeWriteError} from '../../translation/errorText';
import {useLocalization, useServices} from '../contexts';
import {useRepositoryWrite} from '../queries';
import {useDialogs} from '../useDialogs';
import {useFormDraft, type DraftTarget, type FormValues} from './useFormDraft';
import {usePhotoImports} from './usePhotoImports';

/** A submit of an untouched form this soon after a save is a double tap. */
const DOUBLE_TAP_INTERVAL_MS = 1000;

interface RecordFormOptions<Values, Output> {
  schema: z.ZodType<Output, Values>;
  /** Called once, on mount. */
  getDefaultValues(): Values;
  draft: DraftTarget;
  /** Lists the photos in `values`, whose files the draft must retain. */
  getPhotos?(values: Values): NewPhoto[];
}

interface SubmitOptions<Output, Result> {
  /** One repository write. It may read further values to pass to `onSaved`. */
  save(repository: Repository, input: Output): Promise<Result>;
  onSaved(input: Output, result: Result): void;
  /** Returns true if it has shown the violation itself. */
  onViolation?(violation: RuleViolation): boolean;
  onInvalid?(): void;
}

export type RecordForm<Values extends FormValues, Output> = ReturnType<
  typeof useRecordForm<Values, Output>
>;

/**
 * What every form shares: validation, the draft, the question before
 * discarding, photo imports, one save per tap, and the save error.
 */
export function useRecordForm<Values extends FormValues, Output>({
  schema,
  getDefaultValues,
  draft: draftTarget,
  getPhotos = () => [],
}: RecordFormOptions<Values, Output>) {
  const {t} = useLocalization();
  const {clock} = useServices();
  const navigation = useNavigation();
  const runWrite = useRepositoryWrite();
  const {confirmAction} = useDialogs();
  const photoImports = usePhotoImports();
  const [defaultValues] = useState(getDefaultValues);
  const methods = useForm<Values, unknown, Output>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver: zodResolver(schema) as Resolver<Values, unknown, Output>,
  });
  const draft = useFormDraft(methods, draftTarget, getPhotos);
  const [saveError, setSaveError] = useState<string | null>(null);
  const isSubmitting = useRef(false);
  const lastSaveTime = useRef(0);

  function checkHasUnsavedInput(): boolean {
    return draft.checkHasChanges() || photoImports.checkIsImporting();
  }

  /** Resolves with whether the form may close, and then drops its draft. */
  async function confirmDiscard(): Promise<boolean> {
    const isConfirmed =
      !checkHasUnsavedInput() ||
      (await confirmAction({
        title: t('form.discardTitle'),
        message: t('form.discardMessage'),
        confirmLabel: t('form.discard'),
        cancelLabel: t('form.keepEditing'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      discardChanges();
    }
    return isConfirmed;
  }

  /** Lets the form close without a question. */
  function discardChanges() {
    draft.resetValues(methods.getValues());
    setSaveError(null);
  }

  const hasUnsavedInput = draft.hasChanges || photoImports.isImporting;
  usePreventRemove(hasUnsavedInput, async ({data}) => {
    // Input that is being saved can no longer be discarded.
    const isSaving = isSubmitting.current && checkHasUnsavedInput();
    if (!isSaving && (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  function getTime(): number {
    return Date.parse(clock.getTimestamp());
  }

  function isDoubleTap(): boolean {
    return (
      isSubmitting.current ||
      (!draft.checkHasChanges() &&
        Math.abs(getTime() - lastSaveTime.current) < DOUBLE_TAP_INTERVAL_MS)
    );
  }

  async function saveInput<Result>(
    input: Output,
    {save, onSaved, onViolation}: SubmitOptions<Output, Result>,
  ) {
    let result: Result;
    try {
      result = await draft.runSave(() =>
        runWrite(repository => save(repository, input)),
      );
    } catch (error) {
      const violation = getViolation(error);
      if (!violation || !onViolation?.(violation)) {
        setSaveError(describeWriteError(t, error));
      }
      return;
    }
    lastSaveTime.current = getTime();
    discardChanges();
    onSaved(input, result);
    photoImports.repeatFailure();
  }

  async function submitForm<Result>(options: SubmitOptions<Output, Result>) {
    if (isDoubleTap()) {
      return;
    }
    isSubmitting.current = true;
    setSaveError(null);
    try {
      await photoImports.waitForImports();
      // The save runs after `handleSubmit`, which sets the form state last.
      let validInput: {input: Output} | undefined;
      await methods.handleSubmit(input => {
        validInput = {input};
      }, options.onInvalid)();
      if (validInput) {
        await saveInput(validInput.input, options);
      }
    } finally {
      isSubmitting.current = false;
    }
  }

  return {
    methods,
    control: methods.control,
    saveError,
    submitForm,
    checkHasChanges: draft.checkHasChanges,
    fillValues: draft.fillValues,
    resetValues: draft.resetValues,
    discardChanges,
    confirmDiscard,
    waitForDraft: draft.waitForDraft,
    writeDraft: draft.writeDraft,
    addPhoto: photoImports.addPhoto,
  };
}
