import type {ExportFile} from '../../services/export/exportFile';
import {rejectOnAbort} from '../../services/rejectOnAbort';
import type {ProgressListener} from '../../services/types';
import {useLocalization, useServices} from '../../state/contexts';
import {useDialogs} from '../../state/useDialogs';
import {useStores} from '../../state/stores';

/** Resolves with a text or a file to share. */
type DocumentFactory = (
  onProgress: ProgressListener,
) => Promise<string | ExportFile>;

/**
 * Returns a function that creates a document behind a progress sheet, opens the
 * share sheet, and offers Retry after each failure.
 */
export function useExport() {
  const {t} = useLocalization();
  const {runWithProgress} = useStores().progress;
  const {sharing} = useServices();
  const {confirmAction} = useDialogs();

  return async function runExport(createDocument: DocumentFactory) {
    try {
      const result = await runWithProgress(
        t('summary.export.progressTitle'),
        // An export changes no record, so a cancel need not wait for it.
        (onProgress, signal) =>
          rejectOnAbort(createDocument(onProgress), signal),
      );
      if (typeof result === 'string') {
        await sharing.shareText(result);
      } else if (result) {
        await sharing.shareFile(result.path, result.mimeType);
      }
    } catch {
      const shouldRetry = await confirmAction({
        title: t('summary.export.failedTitle'),
        message: t('summary.export.failedMessage'),
        confirmLabel: t('common.retry'),
      });
      if (shouldRetry) {
        await runExport(createDocument);
      }
    }
  };
}
