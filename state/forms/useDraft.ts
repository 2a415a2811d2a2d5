import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useDebouncedCallback} from 'use-debounce';

import {isEditDraftKey, type Draft} from '../../models/draft';
import type {NewPhoto} from '../../models/photo';
import {useRepository} from '../contexts';
import {useAppStateListener} from '../useAppStateListener';
import {useDraftWriter} from './useDraftWriter';
import type {FormValues, useFormValues} from './useFormValues';

const WRITE_DELAY_MS = 300;

export interface DraftOptions<Values> {
  /** Must not change while the form is mounted. */
  draft: Pick<Draft, 'key' | 'formName' | 'eventId'> & {sectionId?: string};
  /** Lists the photos in `values`, whose files the draft must retain. */
  getPhotos?(values: Values): NewPhoto[];
}

/** Keeps one draft row in step with `values`. */
export function useDraft<Values extends FormValues, Output>(
  values: ReturnType<typeof useFormValues<Values, Output>>,
  {draft: target, getPhotos}: DraftOptions<Values>,
  isLoading: boolean,
) {
  const {methods, getChanges, hasChanges} = values;
  const repository = useRepository();
  const navigation = useNavigation();
  const writeDraft = useDraftWriter();
  // Two forms can share a key, so a form deletes no row that it has not used.
  const isStored = useRef(false);
  const delayedSync = useDebouncedCallback(syncDraft, WRITE_DELAY_MS, {
    flushOnExit: true,
  });
  const isEdit = isEditDraftKey(target.key);

  /** An edit stores only its changes, so that the record's other changes stay. */
  function buildContent() {
    const current = methods.getValues();
    const storedValues = isEdit || !hasChanges() ? getChanges() : current;
    return {
      ...target,
      recordId: current.id,
      sectionId: storedValues.sectionId || target.sectionId || null,
      valuesJson: JSON.stringify(storedValues),
      fileUris: getPhotos?.(current).map(photo => photo.fileUri) ?? [],
    };
  }

  /** Without changes, deletes the draft, unless `isKeptUntouched`. */
  async function syncDraft({isKeptUntouched = false} = {}) {
    delayedSync.cancel();
    const isNeeded = hasChanges() || isKeptUntouched;
    if (isNeeded || isStored.current) {
      isStored.current = isNeeded;
      await writeDraft(target.key, isNeeded ? buildContent() : null);
    }
  }

  /** Call on the untouched form. Resolves with whether its values have changed. */
  async function restoreDraft(): Promise<boolean> {
    const draft = await repository.getDraft(target.key);
    if (!draft || (isEdit && draft.recordId !== methods.getValues().id)) {
      return false;
    }
    const defaults = {...methods.getValues(), id: draft.recordId};
    const changes = getChanges(JSON.parse(draft.valuesJson));
    values.replaceValues({...defaults, ...changes}, defaults);
    isStored.current = true;
    syncDraft();
    return hasChanges();
  }

  // A change does not restart the delay, so that continuous typing is stored too.
  // The library's throttle does not serve: when overdue, it calls synchronously.
  useEffect(() => {
    const {unsubscribe} = methods.watch(() => {
      if (!delayedSync.isPending()) {
        delayedSync();
      }
    });
    return unsubscribe;
  }, [methods, delayedSync]);

  // After a kill in the background, even an untouched form reopens; a tab does
  // not. The return to the foreground deletes that form's row again.
  useAppStateListener(status => {
    const isFocused = navigation.isFocused();
    const isOnTop = isFocused && navigation.getState()?.type === 'stack';
    if (!isLoading && (isFocused || !hasChanges())) {
      syncDraft({isKeptUntouched: isOnTop && status !== 'active'});
    }
  });

  return {restoreDraft, syncDraft, cancelSync: delayedSync.cancel};
}
