import {useQuery} from '@tanstack/react-query';

import type {Repository} from '../../services/repository/types';
import {useLocalization, useRepository} from '../../state/contexts';
import {useAction} from '../../state/useAction';
import {useDialogs} from '../../state/useDialogs';
import {Button} from '../generic/Button';
import {Notice} from '../generic/Notice';
import {useBackup} from '../settings/useBackup';
import {FailureScreen} from './FailureScreen';

/** The draft that caused an error need not be the latest one. */
async function deleteAllDrafts(repository: Repository): Promise<void> {
  const draft = await repository.getLatestDraft();
  if (draft) {
    await repository.deleteDraft(draft.key);
    await deleteAllDrafts(repository);
  }
}

interface RecoveryScreenProps {
  error: unknown;
  onContinue(): void;
}

/** Offers to discard drafts, since one could break its form at every visit. */
export function RecoveryScreen({error, onContinue}: RecoveryScreenProps) {
  const {t} = useLocalization();
  const repository = useRepository();
  const runAction = useAction();
  const {saveBackup} = useBackup();
  const {confirmAction} = useDialogs();
  const {data: draft} = useQuery({
    queryKey: ['latestDraft'],
    queryFn: () => repository.getLatestDraft(),
  });

  async function discardDrafts() {
    const isConfirmed = await confirmAction({
      title: t('shell.discardDraftsTitle'),
      message: t('shell.discardDraftsMessage'),
      confirmLabel: t('form.discard'),
      isDestructive: true,
    });
    if (isConfirmed && (await runAction(deleteAllDrafts))) {
      onContinue();
    }
  }

  return (
    <FailureScreen
      icon="lifebuoy"
      title={t('shell.crashTitle')}
      message={t('shell.crashMessage')}
      error={error}
      notice={
        draft && (
          <Notice
            tone="primary"
            icon="file-edit-outline"
            title={t('shell.draftKept')}
            message={t('shell.draftAdvice')}
            action={{
              label: t('shell.discardDrafts'),
              onPress: discardDrafts,
            }}
          />
        )
      }
      footer={
        <>
          <Button label={t('shell.backToEvents')} onPress={onContinue} />
          <Button
            variant="secondary"
            label={t('settings.saveBackup')}
            onPress={() => saveBackup()}
          />
        </>
      }
    />
  );
}
