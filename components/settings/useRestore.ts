import {useEffect, useState} from 'react';

import {BackupError} from '../../services/backup/backupError';
import type {DifferentEvent} from '../../services/backup/classifyEvents';
import {
  inspectBackup,
  type InspectedBackup,
} from '../../services/backup/inspectBackup';
import {restoreBackup, restoreCopy} from '../../services/backup/restoreBackup';
import {deleteTemporaryPath} from '../../services/backup/temporaryStorage';
import {rejectOnAbort} from '../../services/rejectOnAbort';
import {
  useLocalization,
  useRepository,
  useServices,
} from '../../state/contexts';
import {useRepositoryWrite} from '../../state/queries';
import {useStores} from '../../state/stores';
import {useDialogs} from '../../state/useDialogs';
import {describeRestoreError} from './backupErrorText';
import {createCopyName} from './copyName';

export interface OpenBackupState {
  /** The state of the backup's new events. A `failed` restore can be repeated. */
  status: 'inspected' | 'failed' | 'restored';
  backup: InspectedBackup;
  /** The names of the added copies, by the ID of their source event. */
  copyNames: Record<string, string>;
  error?: unknown;
}

type RestoreState =
  {status: 'initial'} | {status: 'rejected'; error: unknown} | OpenBackupState;

/** Holds the steps of a restore and owns the unpacked files between them. */
export function useRestore() {
  const services = useServices();
  const {progress, settings} = useStores();
  const repository = useRepository();
  const runWrite = useRepositoryWrite();
  const {showMessage} = useDialogs();
  const {t} = useLocalization();
  const [state, setState] = useState<RestoreState>({status: 'initial'});

  const workDirectory =
    'backup' in state &&
    (state.status !== 'restored' || state.backup.differentEvents.length > 0)
      ? state.backup.workDirectory
      : null;
  useEffect(
    () => () => {
      if (workDirectory) {
        deleteTemporaryPath(services, workDirectory);
      }
    },
    [services, workDirectory],
  );

  function pickFile() {
    return services.fileDialogs.pickFile().catch(error => {
      services.logError('pickFile', error);
      throw new BackupError({code: 'unreadableFile'});
    });
  }

  function chooseFile() {
    // The progress sheet also covers the picker's copy of a large file.
    progress
      .runWithProgress(
        t('backup.restore.checking'),
        async (onProgress, signal) => {
          const path = await rejectOnAbort(pickFile(), signal);
          if (path) {
            const backup = await inspectBackup(
              services,
              repository,
              path,
              onProgress,
            );
            setState({status: 'inspected', backup, copyNames: {}});
          }
        },
      )
      .catch(error => setState({status: 'rejected', error}));
  }

  function restoreNewEvents({backup, copyNames}: OpenBackupState) {
    progress
      .runWithProgress(t('backup.restore.restoring'), async onProgress => {
        settings.cacheSettings(
          await runWrite(() =>
            restoreBackup({services, repository, backup, onProgress}),
          ),
        );
        setState({status: 'restored', backup, copyNames});
      })
      .catch(error => setState({status: 'failed', backup, copyNames, error}));
  }

  function addCopy(
    openState: OpenBackupState,
    {records, usedNames}: DifferentEvent,
  ) {
    const {backup, copyNames} = openState;
    const name = createCopyName(t, records.event.name, usedNames);
    progress
      .runWithProgress(t('backup.restore.restoring'), async onProgress => {
        await runWrite(() =>
          restoreCopy(
            {services, repository, backup, onProgress},
            records,
            name,
          ),
        );
        setState({
          ...openState,
          copyNames: {...copyNames, [records.event.id]: name},
        });
      })
      .catch(error =>
        showMessage(
          t('backup.restore.failedTitle'),
          describeRestoreError(t, error),
        ),
      );
  }

  return {state, chooseFile, restoreNewEvents, addCopy};
}
