import {useEffect, useState} from 'react';

import {BackupError} from '../../services/backup/backupError';
import {
  inspectBackup,
  type InspectedBackup,
} from '../../services/backup/inspectBackup';
import {restoreBackup} from '../../services/backup/restoreBackup';
import {deleteTemporaryPath} from '../../services/backup/temporaryStorage';
import {
  useLocalization,
  useRepository,
  useServices,
} from '../../state/contexts';
import {useRepositoryWrite} from '../../state/queries';
import {useStores} from '../../state/stores';

export interface OpenBackupState {
  /** A `failed` restore can be repeated. */
  status: 'inspected' | 'failed' | 'restored';
  backup: InspectedBackup;
  error?: unknown;
}

type RestoreState =
  {status: 'initial'} | {status: 'rejected'; error: unknown} | OpenBackupState;

/** Holds the two steps of a restore and owns the unpacked files between them. */
export function useRestore() {
  const services = useServices();
  const {runWithProgress} = useStores().progress;
  const repository = useRepository();
  const runWrite = useRepositoryWrite();
  const {t} = useLocalization();
  const [state, setState] = useState<RestoreState>({status: 'initial'});
  const {files, fileDialogs} = services;

  const workDirectory =
    state.status === 'inspected' || state.status === 'failed'
      ? state.backup.workDirectory
      : null;
  useEffect(
    () => () => {
      if (workDirectory) {
        deleteTemporaryPath(files, workDirectory);
      }
    },
    [files, workDirectory],
  );

  function chooseFile() {
    // The progress sheet also covers the picker's copy of a large file.
    runWithProgress(t('backup.restore.checking'), async onProgress => {
      const path = await fileDialogs.pickFile().catch(() => {
        throw new BackupError({code: 'unreadableFile'});
      });
      if (path) {
        const backup = await inspectBackup(
          services,
          repository,
          path,
          onProgress,
        );
        setState({status: 'inspected', backup});
      }
    }).catch(error => setState({status: 'rejected', error}));
  }

  function confirmRestore(backup: InspectedBackup) {
    runWithProgress(t('backup.restore.restoring'), async onProgress => {
      await runWrite(() =>
        restoreBackup(files, repository, backup, onProgress),
      );
      setState({status: 'restored', backup});
    }).catch(error => setState({status: 'failed', backup, error}));
  }

  return {state, chooseFile, confirmRestore};
}
