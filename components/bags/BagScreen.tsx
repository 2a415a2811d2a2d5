import type {BagRow} from '../../models/bag';
import {getEditDraftKey} from '../../models/draft';
import type {CleanupEvent} from '../../models/event';
import type {Section} from '../../models/section';
import {useLocalization} from '../../state/contexts';
import {useRepositoryQuery} from '../../state/queries';
import {useCloseScreen} from '../../state/useCloseScreen';
import {markEstimate} from '../../translation/totalsText';
import {FieldRow} from '../forms/FieldRow';
import {FormScreen} from '../forms/FormScreen';
import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {Card} from '../generic/Card';
import {LabeledValue} from '../generic/LabeledValue';
import {QueryScreen} from '../generic/QueryView';
import {isItemEditable} from '../items/isItemEditable';
import {ItemDetailScreen} from '../items/ItemDetailScreen';
import {LeftItemNotice} from '../items/LeftItemNotice';
import {useDeleteItemAction} from '../items/useDeleteItemAction';
import type {StackProps} from '../routes';
import {BagFields} from './BagFields';
import {EstimateNotice} from './EstimateNotice';
import {toBagFormValues, useBagForm, useBagSavedFeedback} from './useBagForm';

interface BagEditFormProps {
  bag: BagRow;
  event: CleanupEvent;
  sections: Section[];
}

function BagEditForm({bag, event, sections}: BagEditFormProps) {
  const localization = useLocalization();
  const {t} = localization;
  const confirmSavedBag = useBagSavedFeedback();
  const closeScreen = useCloseScreen();
  const form = useBagForm(event, getEditDraftKey('bag', bag.id), () =>
    toBagFormValues(bag, localization),
  );
  const deleteAction = useDeleteItemAction({
    itemType: 'bag',
    itemId: bag.id,
    name: bag.label,
    discardChanges: form.discardChanges,
  });

  async function saveBag() {
    const saved = await form.submitForm({
      save: (repository, input) => repository.saveBag(input),
    });
    if (saved) {
      confirmSavedBag(saved.input, {isLeft: bag.status === 'left_uncollected'});
      closeScreen();
    }
  }

  return (
    <FormScreen
      title={bag.label}
      rightActions={[deleteAction]}
      form={form}
      buttons={<Button label={t('common.save')} onPress={saveBag} />}>
      <LeftItemNotice itemType="bag" item={bag} name={bag.label} />
      <EstimateNotice bag={bag} form={form} />
      <BagFields form={form} sections={sections} onSplit={closeScreen} />
    </FormScreen>
  );
}

function BagCard({bag}: {bag: BagRow}) {
  const {t, formatDateTime, formatInteger, formatWeight} = useLocalization();
  const {weight, pieceCount} = bag;
  return (
    <Card>
      <FieldRow>
        <LabeledValue label={t('bags.weight')}>
          {weight === null ? (
            t('bags.notWeighed')
          ) : (
            <AppText variant="title">
              {markEstimate(formatWeight(weight), bag.isWeightEstimated)}
            </AppText>
          )}
        </LabeledValue>
        <LabeledValue label={t('bags.pieces')}>
          {pieceCount === null ? (
            t('bags.notCounted')
          ) : (
            <AppText variant="title">
              {markEstimate(
                formatInteger(pieceCount),
                bag.isPieceCountEstimated,
              )}
            </AppText>
          )}
        </LabeledValue>
      </FieldRow>
      <FieldRow>
        <LabeledValue label={t('bags.wasteType')}>
          {t(`wasteType.${bag.wasteType}`)}
        </LabeledValue>
        <LabeledValue label={t('bags.condition')}>
          {t(`bagCondition.${bag.condition}`)}
        </LabeledValue>
      </FieldRow>
      <FieldRow>
        <LabeledValue label={t('common.section')}>
          {bag.sectionName}
        </LabeledValue>
        <LabeledValue label={t('bags.item.loggedAt')}>
          {formatDateTime(bag.createdAt)}
        </LabeledValue>
      </FieldRow>
    </Card>
  );
}

export function BagScreen({route}: StackProps<'Bag'>) {
  const {eventId, bagId} = route.params;
  const {t} = useLocalization();
  const query = useRepositoryQuery(
    ['bag', eventId, bagId],
    async repository => ({
      bag: await repository.getBag(bagId),
      event: await repository.getEvent(eventId),
      sections: await repository.listSections(eventId),
    }),
  );
  return (
    <QueryScreen title={t('bags.title')} query={query} hasForm>
      {({bag, event, sections}) =>
        isItemEditable(bag, event.status) ? (
          <BagEditForm bag={bag} event={event} sections={sections} />
        ) : (
          <ItemDetailScreen
            itemType="bag"
            item={bag}
            name={bag.label}
            eventStatus={event.status}>
            <BagCard bag={bag} />
          </ItemDetailScreen>
        )
      }
    </QueryScreen>
  );
}
