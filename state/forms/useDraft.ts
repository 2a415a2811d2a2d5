import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';

import {isEditDraftKey, type Draft} from '../../models/draft';
import type {NewPhoto} from '../../models/photo';
import {useRepository, useServices} from '../contexts';
import {useStores} from '../stores';
import {useAppStateListener} from '../useAppStateListener';
import type {FormValues, TrackedValues} from './useFormValues';

/** Throttled, not debounced, so that continuous typing is stored too. */
const WRITE_INTERVAL_MS = 300;

/** Must not change while the form is mounted. */
export type DraftTarget = Pick<
  Draft,
  'key' | 'formName' | 'eventId' | 'sectionId'
>;

/**
 * Keeps one draft row in step with `values`. A failure is only logged: the
 * values are still in the form, and Save reports a storage failure.
 */
export function useDraft<Values extends FormValues, Output>(
  values: TrackedValues<Values, Output>,
  target: DraftTarget,
  getPhotos: (values: Values) => NewPhoto[],
  isLoading: boolean,
) {
  const {methods, getChanges, getDefaults, hasChanges} = values;
  const repository = useRepository();
  const {logError} = useServices();
  const navigation = useNavigation();
  const {serializeNavigationState} = useStores().navigation;
  const isStored = useRef(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isEdit = isEditDraftKey(target.key);

  /** An edit stores only its changes, so that the record's other changes stay. */
  function writeDraft() {
    const current = methods.getValues();
    const storedValues = isEdit || !hasChanges() ? getChanges() : current;
    isStored.current = true;
    return repository.saveDraft({
      ...target,
      recordId: current.id,
      sectionId: storedValues.sectionId || target.sectionId,
      valuesJson: JSON.stringify(storedValues),
      navigationStateJson: serializeNavigationState(),
      fileUris: getPhotos(current).map(photo => photo.fileUri),
    });
  }

  function cancelSync() {
    clearTimeout(timer.current);
    timer.current = undefined;
  }

  /** Without changes, deletes the draft, unless `isKeptUntouched`. */
  async function syncDraft({isKeptUntouched = false} = {}) {
    cancelSync();
    try {
      if (hasChanges() || isKeptUntouched) {
        await writeDraft();
      } else if (isStored.current) {
        isStored.current = false;
        await repository.deleteDraft(target.key);
      }
    } catch (error) {
      logError(`store the draft ${target.key}`, error);
    }
  }

  /** Resolves with whether a stored draft has changed the values. */
  async function restoreDraft(): Promise<boolean> {
    const draft = await repository.getDraft(target.key);
    if (!draft || (isEdit && draft.recordId !== getDefaults().id)) {
      return false;
    }
    const defaults = {...getDefaults(), id: draft.recordId};
    const changes = getChanges(JSON.parse(draft.valuesJson));
    values.replaceValues({...defaults, ...changes}, defaults);
    isStored.current = true;
    syncDraft();
    return hasChanges();
  }

  /** `save` deletes the draft in its own transaction. */
  async function runSave<Result>(save: () => Promise<Result>): Promise<Result> {
    cancelSync();
    isStored.current = false;
    return save().catch(error => {
      isStored.current = true;
      scheduleSync();
      throw error;
    });
  }

  function scheduleSync() {
    timer.current ??= setTimeout(syncDraft, WRITE_INTERVAL_MS);
  }

  const handleChange = useEffectEvent(scheduleSync);
  // A stored draft is not written again: a second form may have saved its record.
  const handleUnmount = useEffectEvent(() => {
    if (timer.current !== undefined || !hasChanges()) {
      syncDraft();
    }
  });
  useEffect(() => {
    const subscription = methods.watch(() => handleChange());
    return () => {
      subscription.unsubscribe();
      handleUnmount();
    };
  }, [methods]);

  // After a kill in the background, even an untouched form reopens; a tab does not.
  useAppStateListener(status => {
    if (status !== 'active' && !isLoading && navigation.isFocused()) {
      syncDraft({isKeptUntouched: navigation.getState()?.type === 'stack'});
    }
  });

  return {restoreDraft, syncDraft, runSave};
}
