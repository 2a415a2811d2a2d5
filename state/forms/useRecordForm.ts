import {useRoute} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import type * as z from 'zod';
import {useStore} from 'zustand';

import {getViolation, type RuleViolation} from '../../models/ruleError';
import type {Repository} from '../../services/repository/types';
import {describeWriteError} from '../../translation/errorText';
import {joinDetails} from '../../translation/recordText';
import {useLocalization, useRepository, useServices} from '../contexts';
import {useRepositoryWrite} from '../queries';
import {useStores} from '../stores';
import {useDialogs} from '../useDialogs';
import {useInFlight} from '../useInFlight';
import {useDraft, type DraftOptions} from './useDraft';
import {useFormValues, type FormValues} from './useFormValues';
import {useLeaveGuard} from './useLeaveGuard';

type FormStatus = 'loading' | 'editing' | 'saving' | {saveError: string};

interface RecordFormOptions<Values, Output> extends DraftOptions<Values> {
  schema: z.ZodType<Output, Values>;
  /** Called on mount, and by `resetValues` without arguments. */
  getDefaultValues(): Values;
  /** The question before discarding, which names what would be lost. */
  getDiscardTitle(values: Values): string;
  /** The label of each text field, for a form that uses `getNextValues`. */
  textLabels?: {[Name in keyof Values]?: string};
  /** Replaces the question on leaving, unless it resolves with false. */
  saveOnLeave?(): Promise<boolean>;
}

interface SubmitOptions<Values, Output, Result> {
  /** One repository write. */
  save(repository: Repository, input: Output): Promise<Result>;
  /**
   * The next record, which shows during the write, so that it receives the keys
   * typed meanwhile. A failed write brings the submitted values back, and its
   * error quotes those keys.
   */
  getNextValues?(values: Values): Values;
  /** Replaces the form's schema for this submit, if it accepts the values. */
  schema?: z.ZodType<Output, Values>;
  /** Returns true if it has shown the violation itself. */
  onViolation?(violation: RuleViolation): boolean;
}

export type RecordForm<Values extends FormValues, Output> = ReturnType<
  typeof useRecordForm<Values, Output>
>;

/** Owns a form's status: it loads the draft, saves, and asks before discarding. */
export function useRecordForm<Values extends FormValues, Output>(
  options: RecordFormOptions<Values, Output>,
) {
  const {t} = useLocalization();
  const {logError} = useServices();
  const {releasePhotoFiles} = useRepository();
  const {feedback, photoImports} = useStores();
  const routeKey = useRoute().key;
  const runWrite = useRepositoryWrite();
  const {askToDiscard} = useDialogs();
  const {runOnce, isInFlight} = useInFlight();
  const [status, setStatus] = useState<FormStatus>('loading');
  const isMounted = useRef(false);
  const values = useFormValues(options.schema, options.getDefaultValues);
  const draft = useDraft(values, options, status === 'loading');
  const {methods} = values;
  const {store, listImports, replaceImports, waitForImports} = photoImports;
  const hasImports = useStore(store, () => listImports(routeKey).length > 0);

  function hasUnsavedInput(): boolean {
    return values.hasChanges() || listImports(routeKey, 'importing').length > 0;
  }

  /**
   * Starts over with `nextValues`, which count as untouched by default. Deletes
   * the files of the form's photos that no row or draft refers to.
   */
  function resetValues(
    nextValues = options.getDefaultValues(),
    defaults = nextValues,
  ) {
    const imports = listImports(routeKey);
    values.replaceValues(nextValues, defaults);
    draft.syncDraft();
    if (imports.length > 0) {
      replaceImports(imports, []);
      releasePhotoFiles(imports.flatMap(({photo}) => photo?.fileUri ?? []));
    }
    setStatus('editing');
  }

  /** Lets the form close without a question. */
  function discardChanges() {
    resetValues(methods.getValues());
  }

  /**
   * Resolves with whether the form may close, and then drops its changes. Input
   * that is being saved can no longer be discarded.
   */
  async function confirmLeave(): Promise<boolean> {
    const canLeave =
      !isInFlight() &&
      (!hasUnsavedInput() ||
        (await options.saveOnLeave?.()) ||
        (await askToDiscard(options.getDiscardTitle(methods.getValues()))));
    if (canLeave) {
      discardChanges();
    }
    return canLeave;
  }

  /** Returns an empty string if no field of `textLabels` is changed. */
  function describeTypedText(): string {
    const entries = joinDetails(
      ...Object.entries(values.getChanges()).map(([name, text]) => {
        const label = options.textLabels?.[name as keyof Values];
        return label && text && `${label} ${text}`;
      }),
    );
    return entries && t('form.typeAgain', {entries});
  }

  /** Resolves with undefined if the input is invalid or the write fails. */
  async function saveValues<Result>(
    submit: SubmitOptions<Values, Output, Result>,
  ) {
    setStatus('saving');
    await waitForImports(routeKey);
    const input =
      submit.schema?.safeParse(methods.getValues()).data ??
      (await methods.handleSubmit(valid => valid)());
    // After an activity recreation, the imported photos are in the new form.
    if (input === undefined || !isMounted.current) {
      return setStatus('editing');
    }
    const nextValues = submit.getNextValues?.(methods.getValues());
    const restoreSubmitted = nextValues && values.replaceValues(nextValues);
    // The write deletes the draft, which a pending sync would store again.
    draft.cancelSync();
    try {
      const result = await runWrite(repository =>
        submit.save(repository, input),
      );
      if (listImports(routeKey, 'failed').length > 0) {
        feedback.showToast({message: t('photos.notSaved'), tone: 'warning'});
      } else {
        feedback.hideToast('warning');
      }
      // What the user has typed during the write belongs to the next record.
      resetValues(methods.getValues(), nextValues);
      return {input, result};
    } catch (error) {
      const typedText = nextValues && describeTypedText();
      restoreSubmitted?.();
      draft.syncDraft();
      const violation = getViolation(error);
      const isShown = violation && submit.onViolation?.(violation);
      const saveError = [!isShown && describeWriteError(t, error), typedText]
        .filter(Boolean)
        .join('\n');
      setStatus(saveError ? {saveError} : 'editing');
    }
  }

  // Finished imports raise no question, but leaving must release their files.
  const isGuarded = values.isDirty || hasImports || status === 'saving';
  useLeaveGuard(isGuarded, confirmLeave);

  const loadDraft = useEffectEvent(async () => {
    try {
      if (await draft.restoreDraft()) {
        feedback.showToast({message: t('form.draftRestored')});
      }
    } catch (error) {
      logError(`restore the draft ${options.draft.key}`, error);
    }
    setStatus('editing');
  });
  useEffect(() => {
    isMounted.current = true;
    loadDraft();
    return () => {
      isMounted.current = false;
    };
  }, []);

  return {
    methods,
    control: methods.control,
    /** True until the draft is in the form. Show no input meanwhile. */
    isLoading: status === 'loading',
    saveError: typeof status === 'string' ? null : status.saveError,
    /** Resolves with undefined if nothing is saved, as during another save. */
    submitForm: <Result>(submit: SubmitOptions<Values, Output, Result>) =>
      runOnce(() => saveValues(submit)),
    hasUnsavedInput,
    updateDefaultValues: values.updateDefaultValues,
    resetValues,
    discardChanges,
    confirmLeave,
    syncDraft: draft.syncDraft,
  };
}
