import {ExportError, runExportStep} from '../../services/export/exportError';
import type {ExportFile} from '../../services/export/exportFile';
import {rejectOnAbort} from '../../services/rejectOnAbort';
import type {ProgressListener} from '../../services/types';
import {useLocalization, useServices} from '../../state/contexts';
import {useStores} from '../../state/stores';
import {useDialogs} from '../../state/useDialogs';
import {describeExportError} from './exportErrorText';
import {useReporterOffer} from './useReporterOffer';

/** Resolves with a text or a file to share. */
type DocumentFactory = (
  onProgress: ProgressListener,
) => Promise<string | ExportFile>;

/**
 * Returns a function that creates a document behind a progress sheet and opens
 * the share sheet. After a failure it gives the cause and offers Retry.
 */
export function useExport() {
  const {t} = useLocalization();
  const {progress, feedback} = useStores();
  const offer = useReporterOffer();
  const {sharing, logError} = useServices();
  const {confirmAction, showMessage} = useDialogs();

  async function confirmMissingPhotos({missingPhotoCount: count}: ExportFile) {
    return (
      !count ||
      confirmAction({
        title: t('summary.export.incompleteTitle'),
        message: t('summary.export.missingPhotos', {count}),
        confirmLabel: t('summary.export.shareAnyway'),
      })
    );
  }

  async function shareDocument(document: string | ExportFile) {
    if (typeof document === 'string') {
      await sharing.shareText(document);
    } else if (await confirmMissingPhotos(document)) {
      await sharing.shareFile(document.path, document.mimeType);
    }
  }

  /** For a first export that no `ExportSheet` has started, such as a receipt. */
  function offerReporter() {
    if (offer.isDue()) {
      offer.markOffered();
      feedback.showToast({message: offer.title, action: offer.action});
    }
  }

  /** Resolves with whether the user asks for a retry. */
  async function showFailure(error: unknown): Promise<boolean> {
    if (error instanceof ExportError && error.failure.code === 'noPhotos') {
      await showMessage(
        t('summary.export.noPhotosTitle'),
        describeExportError(t, error),
      );
      return false;
    }
    logError('export', error);
    return confirmAction({
      title: t('summary.export.failedTitle'),
      message: `${describeExportError(t, error)} ${t('summary.export.unchanged')}`,
      confirmLabel: t('common.retry'),
    });
  }

  return async function runExport(createDocument: DocumentFactory) {
    try {
      const document = await progress.runWithProgress(
        t('summary.export.progressTitle'),
        // An export changes no record, so a cancel need not wait for it.
        (onProgress, signal) =>
          rejectOnAbort(createDocument(onProgress), signal),
      );
      if (document !== undefined) {
        await runExportStep({code: 'shareFailed'}, () =>
          shareDocument(document),
        );
        offerReporter();
      }
    } catch (error) {
      if (await showFailure(error)) {
        await runExport(createDocument);
      }
    }
  };
}
