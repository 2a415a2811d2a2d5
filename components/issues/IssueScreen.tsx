import * as z from 'zod';

import {getEditDraftKey} from '../../models/draft';
import {isEventEditable} from '../../models/event';
import {idSchema, notesSchema, requiredNotesSchema} from '../../models/fields';
import {requiresResolutionNote} from '../../models/issue';
import {getViolation} from '../../models/ruleError';
import {useLocalization} from '../../state/contexts';
import {useStores} from '../../state/stores';
import {useRepositoryQuery} from '../../state/queries';
import {useCloseScreen} from '../../state/useCloseScreen';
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

export function IssueScreen({route, navigation}: StackProps<'Issue'>) {
  const {showToast} = useStores().feedback;
  const {eventId, kind, recordId} = route.params;
  const {t} = useLocalization();
  const closeScreen = useCloseScreen();
  const unmarkLeft = useUnmarkLeft();
  const isLeftItem = requiresResolutionNote(kind);
  const query = useRepositoryQuery(
    ['issue', kind, recordId],
    async repository => ({
      issue: await repository.getIssue({kind, recordId}),
      event: await repository.getEvent(eventId),
      photos: await repository.listOwnerPhotos(recordId),
    }),
  );
  const form = useRecordForm({
    schema: z.object({
      id: idSchema,
      note: isLeftItem ? requiredNotesSchema : notesSchema,
    }),
    getDefaultValues: () => ({id: recordId, note: ''}),
    draft: {
      formName: 'issue',
      key: getEditDraftKey('issue', `${kind}:${recordId}`),
      eventId,
      sectionId: null,
    },
  });

  function resolveIssue() {
    form.submitForm({
      save: (repository, {note}) =>
        repository.resolveIssue({kind, recordId}, note),
      onSaved: () => {
        showToast({message: t('issues.resolvedToast')});
        closeScreen();
      },
    });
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
      {({issue, event, photos}) => {
        const isEditable = isEventEditable(event.status);
        const canResolve = isEditable && issue.resolvedAt === null;
        return (
          <Screen
            title={t('issues.title')}
            footer={
              canResolve && (
                <>
                  <SaveError message={form.saveError} />
                  <Button
                    icon="check"
                    label={t('issues.resolve')}
                    onPress={resolveIssue}
                  />
                </>
              )
            }>
            <ScrollBody>
              {!isEditable && <ClosedEventNotice />}
              <ResolutionNotice issue={issue} isEditable={isEditable} />
              <IssueFacts issue={issue} photos={photos} />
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
                  {t(isLeftItem ? 'issues.leftHint' : 'issues.unsecuredHint')}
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
