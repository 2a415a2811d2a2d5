import {isEventEditable} from '../../models/event';
import {canInspect, canMarkCleaned} from '../../models/section';
import {useLocalization} from '../../state/contexts';
import {useStores} from '../../state/stores';
import {useAction} from '../../state/useAction';
import {Button} from '../generic/Button';
import type {HeaderAction} from '../generic/Header';
import {QueryScreen} from '../generic/QueryView';
import {Screen} from '../generic/Screen';
import {ScrollBody} from '../generic/ScrollBody';
import {InspectionHistory} from '../inspections/InspectionHistory';
import {EarlierIssues} from '../issues/EarlierIssues';
import {ClosedEventNotice} from '../records/ClosedEventNotice';
import {HazardNotesNotice} from '../records/HazardNotesNotice';
import type {StackProps} from '../routes';
import {DeleteSectionButton} from './DeleteSectionButton';
import {EarlierVisits} from './EarlierVisits';
import {SectionActions} from './SectionActions';
import {SectionFacts} from './SectionFacts';
import {SectionItems} from './SectionItems';
import {SectionPhotos} from './SectionPhotos';
import {useSectionDetail, type SectionDetail} from './useSectionDetail';

function SectionView({
  detail,
  route,
  navigation,
}: StackProps<'Section'> & {detail: SectionDetail}) {
  const {showToast} = useStores().feedback;
  const {event, section} = detail;
  const {t} = useLocalization();
  const runAction = useAction();
  const isEditable = isEventEditable(event.status);
  const editAction: HeaderAction = {
    icon: 'pencil-outline',
    label: t('common.edit'),
    onPress: () => navigation.navigate('SectionForm', route.params),
  };

  async function unmarkCleaned() {
    if (
      await runAction(repository => repository.unmarkSectionCleaned(section.id))
    ) {
      showToast({message: t('sections.unmarkedCleaned')});
    }
  }

  const hasNextStep =
    canMarkCleaned(section.status) || canInspect(section.status);
  return (
    <Screen
      title={section.name}
      rightActions={isEditable ? [editAction] : []}
      footer={
        isEditable && hasNextStep && <SectionActions section={section} />
      }>
      <ScrollBody>
        {!isEditable && <ClosedEventNotice />}
        <HazardNotesNotice notes={section.hazardNotes} />
        <SectionFacts
          section={section}
          onDescribe={isEditable ? editAction.onPress : undefined}
          statusAction={
            isEditable &&
            section.status === 'cleaned' && (
              <Button
                variant="text"
                icon="undo"
                label={t('sections.unmarkCleaned')}
                onPress={unmarkCleaned}
              />
            )
          }
        />
        <EarlierIssues eventId={event.id} issues={detail.earlierIssues} />
        <SectionPhotos {...detail} />
        <InspectionHistory
          {...route.params}
          inspections={detail.inspections}
          sectionPhotos={detail.photos}
          isEditable={isEditable}
        />
        <SectionItems {...detail} />
        <EarlierVisits {...detail} />
        {isEditable && <DeleteSectionButton section={section} />}
      </ScrollBody>
    </Screen>
  );
}

function SectionLoader(props: StackProps<'Section'>) {
  const {eventId, sectionId} = props.route.params;
  const {t} = useLocalization();
  const query = useSectionDetail(eventId, sectionId);
  return (
    <QueryScreen title={t('common.section')} query={query}>
      {detail => <SectionView {...props} detail={detail} />}
    </QueryScreen>
  );
}

/** Save and next changes `sectionId`, which must start a fresh screen. */
export function SectionScreen(props: StackProps<'Section'>) {
  return <SectionLoader key={props.route.params.sectionId} {...props} />;
}
