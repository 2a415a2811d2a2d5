import {
  NavigationContainerRefContext,
  useNavigation,
  useRoute,
  type NavigationState,
} from '@react-navigation/native';
import {useContext, useEffect, useEffectEvent, useRef, useState} from 'react';
import type {UseFormReturn} from 'react-hook-form';

import type {Draft} from '../../models/draft';
import type {NewPhoto} from '../../models/photo';
import {useLocalization, useRepository} from '../contexts';
import {createDraftWriter} from './draftWriter';
import {useStores} from '../stores';
import {useAppStateListener} from '../useAppStateListener';

export interface FormValues {
  /** The ID of the record that the form saves. */
  id: string;
  /** The chosen section, whose deletion deletes the draft. Empty if none. */
  sectionId?: string;
}

/** Must not change while the form is mounted. */
export type DraftTarget = Pick<
  Draft,
  'key' | 'formName' | 'eventId' | 'sectionId'
>;

/** Ignores `id`, which a form for a new record generates on each mount. */
function serializeEntries(values: FormValues): string {
  return JSON.stringify({...values, id: null});
}

/**
 * Drops the screens above the one that is, or contains, `routeKey`. It also
 * drops the `screen` parameter of a link to a tab, which on restore would
 * override the stored state of the tabs.
 */
function getRestorableState(state: NavigationState, routeKey: string) {
  const index = state.routes.findIndex(
    route =>
      route.key === routeKey ||
      route.state?.routes.some(tabRoute => tabRoute.key === routeKey),
  );
  const routes = state.routes.slice(0, index + 1).map(route => ({
    ...route,
    params: route.params && {...route.params, screen: undefined},
  }));
  return {index, routes};
}

/** Stores a form's unsaved values, and restores them when it mounts again. */
export function useFormDraft<Values extends FormValues, Output>(
  methods: UseFormReturn<Values, unknown, Output>,
  target: DraftTarget,
  getPhotos: (values: Values) => NewPhoto[],
) {
  const repository = useRepository();
  const {showToast} = useStores().feedback;
  const {t} = useLocalization();
  const navigation = useNavigation();
  const container = useContext(NavigationContainerRefContext);
  const routeKey = useRoute().key;
  const [hasChanges, setHasChanges] = useState(false);
  const draftRestoration = useRef(Promise.resolve());
  const savedEntries = useRef('');
  savedEntries.current ||= serializeEntries(methods.getValues());

  const [writer] = useState(() =>
    createDraftWriter(repository, target.key, () => {
      const values = methods.getValues();
      const rootState = container?.getRootState();
      return {
        ...target,
        recordId: values.id,
        sectionId: values.sectionId || target.sectionId,
        valuesJson: JSON.stringify(values),
        navigationStateJson: JSON.stringify(
          rootState ? getRestorableState(rootState, routeKey) : null,
        ),
        fileUris: getPhotos(values).map(photo => photo.fileUri),
      };
    }),
  );

  /** Unlike `hasChanges`, this is current before the next render. */
  function checkHasChanges(): boolean {
    return serializeEntries(methods.getValues()) !== savedEntries.current;
  }

  /** Replaces the values, which then count as unsaved changes. */
  function fillValues(values: Values) {
    methods.reset(values);
    setHasChanges(checkHasChanges());
    writer.scheduleWrite();
  }

  /** Replaces the values, which then count as untouched. */
  function resetValues(values: Values) {
    savedEntries.current = serializeEntries(values);
    methods.reset(values);
    setHasChanges(false);
    writer.deleteDraft();
  }

  const handleValuesChange = useEffectEvent(() => {
    const isChanged = checkHasChanges();
    setHasChanges(isChanged);
    if (isChanged) {
      writer.scheduleWrite();
    } else {
      writer.deleteDraft();
    }
  });

  const restoreDraft = useEffectEvent((draft: Draft | null) => {
    if (!draft || checkHasChanges()) {
      return;
    }
    methods.reset({...methods.getValues(), ...JSON.parse(draft.valuesJson)});
    if (checkHasChanges()) {
      setHasChanges(true);
      writer.writeDraft();
      showToast({message: t('form.draftRestored')});
    }
  });

  const handleUnmount = useEffectEvent(() => {
    // The user has not discarded these changes, so their draft must stay.
    if (checkHasChanges()) {
      writer.cancelWrite();
    } else {
      writer.deleteDraft();
    }
  });

  useEffect(() => {
    draftRestoration.current = writer
      .readDraft()
      .then(draft => restoreDraft(draft));
    const subscription = methods.watch(() => handleValuesChange());
    return () => {
      subscription.unsubscribe();
      handleUnmount();
    };
  }, [methods, writer]);

  useAppStateListener(status => {
    const isTopScreen =
      navigation.isFocused() && navigation.getState()?.type === 'stack';
    if (status !== 'active' && (checkHasChanges() || isTopScreen)) {
      writer.writeDraft();
    }
  });

  return {
    hasChanges,
    checkHasChanges,
    fillValues,
    resetValues,
    /** Resolves once a stored draft, if there is one, is in the form. */
    waitForDraft: () => draftRestoration.current,
    writeDraft: writer.writeDraft,
    runSave: writer.runSave,
  };
}
