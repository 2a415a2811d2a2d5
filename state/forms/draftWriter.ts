import type {Draft} from '../../models/draft';
import type {Repository} from '../../services/repository/types';

/** Throttled, not debounced, so that continuous typing is stored too. */
const WRITE_INTERVAL_MS = 300;

/**
 * Keeps the draft row of one form up to date. A failed write is not reported:
 * the values are still in the form, and Save reports a storage failure.
 */
export function createDraftWriter(
  repository: Repository,
  draftKey: string,
  buildDraft: () => Draft,
) {
  let timer: ReturnType<typeof setTimeout> | null = null;
  let isStored = false;
  let isSaving = false;

  function cancelWrite() {
    if (timer !== null) {
      clearTimeout(timer);
      timer = null;
    }
  }

  async function writeDraft() {
    cancelWrite();
    if (!isSaving) {
      isStored = true;
      await repository.saveDraft(buildDraft()).catch(() => undefined);
    }
  }

  function scheduleWrite() {
    timer ??= setTimeout(writeDraft, WRITE_INTERVAL_MS);
  }

  async function readDraft(): Promise<Draft | null> {
    const draft = await repository.getDraft(draftKey).catch(() => null);
    isStored ||= draft !== null;
    return draft;
  }

  async function deleteDraft() {
    cancelWrite();
    if (isStored) {
      isStored = false;
      await repository.deleteDraft(draftKey).catch(() => undefined);
    }
  }

  /** Suspends writes during `save`, whose transaction deletes the draft. */
  async function runSave<T>(save: () => Promise<T>): Promise<T> {
    cancelWrite();
    isSaving = true;
    try {
      const result = await save();
      isStored = false;
      return result;
    } catch (error) {
      scheduleWrite();
      throw error;
    } finally {
      isSaving = false;
    }
  }

  return {
    readDraft,
    scheduleWrite,
    writeDraft,
    cancelWrite,
    deleteDraft,
    runSave,
  };
}
