import * as z from 'zod';

import {getEditDraftKey} from '../../models/draft';
import {isEventEditable, type CleanupEvent} from '../../models/event';
import {idSchema, notesSchema, requiredNotesSchema} from '../../models/fields';
import {
  getIssueId,
  requiresResolutionNote,
  type IssueKey,
} from '../../models/issue';
import {getViolation} from '../../models/ruleError';
import type {Repository} from '../../services/repository/types';
import {useLocalization} from '../../state/contexts';
import {useStores} from '../../state/stores';
import {useRepositoryQuery} from '../../state/queries';
import {useCloseScreen} from '../../state/useCloseScreen';
import {useDialogs} from '../../state/useDialogs';
import {useRecordForm} from '../../state/forms/useRecordForm';
import {getHazardTitle} from '../../translation/recordText';
import {SaveError} from '../forms/SaveError';
import {TextField} from '../forms/TextField';
import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {ClosedEventNotice} from '../records/ClosedEventNotice';
import {EmptyState} from '../generic/EmptyState';
import {QueryScreen} from '../generic/QueryView';
import {Screen} from '../generic/Screen';
import {ScrollBody} from '../generic/ScrollBody';
import {useUnmarkLeft} from '../items/useUnmarkLeft';
import type {StackProps} from '../routes';
import {IssueFacts} from './IssueFacts';
import {IssueLinks} from './IssueLinks';
import {ResolutionNotice} from './ResolutionNotice';

const MAX_SECTION_PHOTO_COUNT = 12;

async function readIssueDetail(repository: Repository, key: IssueKey) {
  const issue = await repository.getIssue(key);
  const sectionPhotos =
    'leftReason' in issue
      ? await repository.listOwnerPhotos(issue.sectionId)
      : [];
  return {
    issue,
    event: await repository.getEvent(issue.eventId),
    photos: await repository.listOwnerPhotos(issue.recordId),
    sectionPhotos: sectionPhotos
      .filter(photo => photo.kind === 'spot')
      .slice(-MAX_SECTION_PHOTO_COUNT),
  };
}

export function IssueScreen({route, navigation}: StackProps<'Issue'>) {
  const {showToast} = useStores().feedback;
  const {eventId, kind, recordId, isEarlier} = route.params;
  const {t, formatDate} = useLocalization();
  const {confirmAction} = useDialogs();
  const closeScreen = useCloseScreen();
  const unmarkLeft = useUnmarkLeft();
  const isLeftItem = requiresResolutionNote(kind);
  const leftHintKey = isEarlier ? 'issues.earlier.leftHint' : 'issues.leftHint';
  const query = useRepositoryQuery(['issue', kind, recordId], repository =>
    readIssueDetail(repository, {kind, recordId}),
  );
  const form = useRecordForm({
    schema: z.object({
      id: idSchema,
      note: isLeftItem ? requiredNotesSchema : notesSchema,
    }),
    getDefaultValues: () => ({id: recordId, note: ''}),
    getDiscardTitle: () => t('form.discardQuestion.issue'),
    draft: {
      formName: 'issue',
      key: getEditDraftKey('issue', getIssueId(route.params)),
      eventId,
    },
  });

  /** A missing note is reported first, so that the question is asked once. */
  async function confirmReopening(event: CleanupEvent): Promise<boolean> {
    const isValid = await form.methods.handleSubmit(() => true)();
    return (
      isValid === true &&
      confirmAction({
        title: t('issues.earlier.resolveTitle'),
        message: t('issues.earlier.resolveMessage', {
          name: event.name,
          date: formatDate(event.date),
        }),
        confirmLabel: t('issues.earlier.resolveConfirm'),
      })
    );
  }

  async function resolveIssue(event: CleanupEvent) {
    const isClosed = !isEventEditable(event.status);
    if (isClosed && !(await confirmReopening(event))) {
      return;
    }
    const saved = await form.submitForm({
      save: (repository, {note}) =>
        isClosed
          ? repository.resolveIssueOfClosedEvent({kind, recordId}, note)
          : repository.resolveIssue({kind, recordId}, note),
    });
    if (saved) {
      showToast({message: t('issues.resolvedToast')});
      closeScreen();
    }
  }

  async function takeBackItem(itemName: string) {
    const itemType = kind === 'left_bag' ? 'bag' : 'hazard';
    if (await unmarkLeft(itemType, recordId, itemName)) {
      form.discardChanges();
      closeScreen();
    }
  }

  if (
    navigation.isFocused() &&
    getViolation(query.error)?.code === 'notFound'
  ) {
    return (
      <Screen title={t('issues.title')}>
        <EmptyState
          icon="flag-checkered"
          tone="success"
          title={t('issues.obsoleteTitle')}
          message={t('issues.obsoleteMessage')}
        />
      </Screen>
    );
  }

  return (
    <QueryScreen title={t('issues.title')} query={query}>
      {({issue, event, ...photoLists}) => {
        const isEditable = isEventEditable(event.status);
        const canResolve =
          (isEditable || isEarlier) && issue.resolvedAt === null;
        return (
          <Screen
            title={t('issues.title')}
            hasFields={canResolve}
            footer={
              canResolve && (
                <>
                  <SaveError message={form.saveError} />
                  <Button
                    icon="check"
                    label={t('issues.resolve')}
                    onPress={() => resolveIssue(event)}
                  />
                </>
              )
            }>
            <ScrollBody>
              {!isEditable && !canResolve && <ClosedEventNotice />}
              <ResolutionNotice issue={issue} isEditable={isEditable} />
              <IssueFacts
                {...photoLists}
                issue={issue}
                eventName={isEarlier ? event.name : undefined}
              />
              {canResolve && isLeftItem && (
                <TextField
                  control={form.control}
                  name="note"
                  label={t('issues.note')}
                  placeholder={t('issues.notePlaceholder')}
                  kind="multiline"
                />
              )}
              {canResolve && kind !== 'spot' && (
                <AppText variant="detail" color="secondaryText">
                  {t(isLeftItem ? leftHintKey : 'issues.unsecuredHint')}
                </AppText>
              )}
              <IssueLinks issue={issue} />
              {isEditable && 'leftReason' in issue && (
                <Button
                  variant="text"
                  icon="undo"
                  label={t('issues.takeBack')}
                  onPress={() =>
                    takeBackItem(
                      issue.kind === 'left_bag'
                        ? issue.label
                        : getHazardTitle(t, issue),
                    )
                  }
                />
              )}
            </ScrollBody>
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
