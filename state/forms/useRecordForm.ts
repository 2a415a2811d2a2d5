import {
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import type * as z from 'zod';
import {useStore} from 'zustand';

import type {NewPhoto} from '../../models/photo';
import {getViolation, type RuleViolation} from '../../models/ruleError';
import type {Repository} from '../../services/repository/types';
import {describeWriteError} from '../../translation/errorText';
import {joinDetails} from '../../translation/recordText';
import {useLocalization, useRepository, useServices} from '../contexts';
import {useRepositoryWrite} from '../queries';
import {useStores} from '../stores';
import {hasFailed} from '../stores/photoImportStore';
import {useDialogs} from '../useDialogs';
import {useInFlight} from '../useInFlight';
import {useShowScreen} from '../useShowScreen';
import {useDraft, type DraftTarget} from './useDraft';
import {useFormValues, type FormValues} from './useFormValues';

type FormStatus = 'loading' | 'editing' | 'saving' | {saveError: string};

interface RecordFormOptions<Values, Output> {
  schema: z.ZodType<Output, Values>;
  /** Called once, on mount. */
  getDefaultValues(): Values;
  /** The question before discarding, which names what would be lost. */
  getDiscardTitle(values: Values): string;
  draft: DraftTarget;
  /** Lists the photos in `values`, whose files the draft must retain. */
  getPhotos?(values: Values): NewPhoto[];
  /** The label of each text field, for a form that uses `getNextValues`. */
  textLabels?: {[Name in keyof Values]?: string};
  /** Replaces the question on leaving, unless it resolves with false. */
  saveOnLeave?(): Promise<boolean>;
}

interface SubmitOptions<Values, Output, Result> {
  /** One repository write. It may read further values to pass to `onSaved`. */
  save(repository: Repository, input: Output): Promise<Result>;
  /**
   * The next record, which shows during the write, so that it receives the keys
   * typed meanwhile. A failed write brings the submitted values back, and its
   * error quotes those keys.
   */
  getNextValues?(values: Values): Values;
  /** Replaces the form's schema for this submit, if it accepts the values. */
  schema?: z.ZodType<Output, Values>;
  onSaved(input: Output, result: Result): void;
  /** Returns true if it has shown the violation itself. */
  onViolation?(violation: RuleViolation): boolean;
}

export type RecordForm<Values extends FormValues, Output> = ReturnType<
  typeof useRecordForm<Values, Output>
>;

/** Owns a form's status: it loads the draft, saves, and asks before discarding. */
export function useRecordForm<Values extends FormValues, Output>({
  schema,
  getDefaultValues,
  getDiscardTitle,
  draft: target,
  getPhotos = () => [],
  textLabels = {},
  saveOnLeave,
}: RecordFormOptions<Values, Output>) {
  const {t} = useLocalization();
  const {logError} = useServices();
  const {releasePhotoFiles} = useRepository();
  const {feedback, photoImports} = useStores();
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  const showScreen = useShowScreen();
  const runWrite = useRepositoryWrite();
  const {askToDiscard} = useDialogs();
  const {runOnce, isInFlight} = useInFlight();
  const [status, setStatus] = useState<FormStatus>('loading');
  const values = useFormValues(schema, getDefaultValues);
  const draft = useDraft(values, target, getPhotos, status === 'loading');
  const {methods} = values;
  const isImporting = useStore(photoImports.store, () =>
    photoImports.hasPendingImports(routeKey),
  );

  function hasUnsavedInput(): boolean {
    return values.hasChanges() || photoImports.hasPendingImports(routeKey);
  }

  /** Deletes the files of the form's photos that no row or draft refers to. */
  function releasePhotos() {
    const fileUris = photoImports.removeImports(routeKey);
    if (fileUris.length > 0) {
      releasePhotoFiles(fileUris);
    }
  }

  /** Starts over with `nextValues`, which count as untouched by default. */
  function resetValues(nextValues: Values, defaults = nextValues) {
    values.replaceValues(nextValues, defaults);
    draft.syncDraft();
    releasePhotos();
    setStatus('editing');
  }

  /** Lets the form close without a question. */
  function discardChanges() {
    resetValues(methods.getValues());
  }

  /** Resolves with whether the form may close, and then drops its changes. */
  async function confirmDiscard(): Promise<boolean> {
    const isConfirmed =
      !hasUnsavedInput() ||
      (await askToDiscard(getDiscardTitle(methods.getValues())));
    if (isConfirmed) {
      discardChanges();
    }
    return isConfirmed;
  }

  /** Returns an empty string if no field of `textLabels` is changed. */
  function describeTypedText(): string {
    const entries = joinDetails(
      ...Object.entries(values.getChanges()).map(([name, text]) => {
        const label = textLabels[name as keyof Values];
        return label && text && `${label} ${text}`;
      }),
    );
    return entries && t('form.typeAgain', {entries});
  }

  /** Resolves with undefined if the input is invalid or the write fails. */
  async function saveValues<Result>(
    options: SubmitOptions<Values, Output, Result>,
  ) {
    setStatus('saving');
    const imports = await photoImports.waitForImports(routeKey);
    const input =
      options.schema?.safeParse(methods.getValues()).data ??
      (await methods.handleSubmit(valid => valid)());
    if (input === undefined) {
      return setStatus('editing');
    }
    const [submitted, defaults] = [methods.getValues(), values.getDefaults()];
    const nextValues = options.getNextValues?.(submitted);
    try {
      if (nextValues) {
        values.replaceValues(nextValues);
      }
      const result = await draft.runSave(() =>
        runWrite(repository => options.save(repository, input)),
      );
      if (imports.some(hasFailed)) {
        feedback.showToast({message: t('photos.notSaved'), tone: 'warning'});
      } else {
        feedback.hideToast('warning');
      }
      // What the user has typed during the write belongs to the next record.
      resetValues(methods.getValues(), nextValues);
      return {input, result};
    } catch (error) {
      const typedText = nextValues && describeTypedText();
      if (nextValues) {
        values.replaceValues(submitted, defaults);
      }
      const violation = getViolation(error);
      const isShown = violation && options.onViolation?.(violation);
      const saveError = [!isShown && describeWriteError(t, error), typedText]
        .filter(Boolean)
        .join('\n');
      setStatus(saveError ? {saveError} : 'editing');
    }
  }

  /** `onSaved` runs once the save has ended, so that it can close the screen. */
  async function submitForm<Result>(
    options: SubmitOptions<Values, Output, Result>,
  ) {
    const saved = await runOnce(() => saveValues(options));
    if (saved) {
      options.onSaved(saved.input, saved.result);
    }
    return saved !== undefined;
  }

  usePreventRemove(
    values.isDirty || isImporting || status === 'saving',
    async ({data}) => {
      // Input that is being saved can no longer be discarded.
      if (isInFlight()) {
        return;
      }
      const canLeave =
        !hasUnsavedInput() ||
        (await saveOnLeave?.()) ||
        (await confirmDiscard());
      if (canLeave) {
        navigation.dispatch(data.action);
      } else {
        showScreen();
      }
    },
  );

  const loadDraft = useEffectEvent(async () => {
    try {
      if (await draft.restoreDraft()) {
        feedback.showToast({message: t('form.draftRestored')});
      }
    } catch (error) {
      logError(`restore the draft ${target.key}`, error);
    }
    setStatus('editing');
  });
  const handleUnmount = useEffectEvent(() => {
    if (!hasUnsavedInput()) {
      releasePhotos();
    }
  });
  useEffect(() => {
    loadDraft();
    return () => handleUnmount();
  }, []);

  return {
    methods,
    control: methods.control,
    /** True until the draft is in the form. Show no input meanwhile. */
    isLoading: status === 'loading',
    saveError: typeof status === 'string' ? null : status.saveError,
    submitForm,
    hasUnsavedInput,
    updateDefaultValues: values.updateDefaultValues,
    resetValues,
    discardChanges,
    confirmDiscard,
    syncDraft: draft.syncDraft,
  };
}
