import {useEffect, useState} from 'react';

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
import {describeRestoreError} from './backupErrorText';
import {runWithProgress} from './progressStore';

type RestoreState =
  | {status: 'initial'}
  | {status: 'rejected'; errorMessage: string}
  /** `errorMessage` is set after a failed restore, which can be repeated. */
  | {status: 'inspected'; backup: InspectedBackup; errorMessage?: string}
  | {status: 'restored'; backup: InspectedBackup};

/** Holds the two steps of a restore and owns the unpacked files between them. */
export function useRestore() {
  const services = useServices();
  const repository = useRepository();
  const runWrite = useRepositoryWrite();
  const {t} = useLocalization();
  const [state, setState] = useState<RestoreState>({status: 'initial'});
  const {files, fileDialogs} = services;

  const workDirectory =
    state.status === 'inspected' ? state.backup.workDirectory : null;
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
      const path = await fileDialogs.pickFile();
      if (path) {
        const backup = await inspectBackup(
          services,
          repository,
          path,
          onProgress,
        );
        setState({status: 'inspected', backup});
      }
    }).catch(error => {
      const errorMessage = describeRestoreError(t, error);
      setState({status: 'rejected', errorMessage});
    });
  }

  function confirmRestore(backup: InspectedBackup) {
    runWithProgress(t('backup.restore.restoring'), async onProgress => {
      setState({status: 'inspected', backup});
      await runWrite(() =>
        restoreBackup(files, repository, backup, onProgress),
      );
      setState({status: 'restored', backup});
    }).catch(error => {
      const errorMessage = describeRestoreError(t, error);
      setState({status: 'inspected', backup, errorMessage});
    });
  }

  return {state, chooseFile, confirmRestore};
}
