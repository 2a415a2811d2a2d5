import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {View} from 'react-native';

import type {Bag} from '../../models/bag';
import type {CleanupEvent} from '../../models/event';
import type {Section} from '../../models/section';
import {
  useLocalization,
  useRepository,
  useServices,
} from '../../state/contexts';
import {useRepositoryQuery} from '../../state/queries';
import {useDialogs} from '../../state/useDialogs';
import {createThemedStyles} from '../../stylesheets/theme';
import {joinDetails} from '../../translation/recordText';
import {FormScreen} from '../forms/FormScreen';
import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {ButtonRow} from '../generic/ButtonRow';
import {IconTile} from '../generic/IconTile';
import {ListRow} from '../generic/ListRow';
import {Pill} from '../generic/Pill';
import {WASTE_TYPE_ICONS} from '../records/recordIcons';
import {useAnnouncement} from '../generic/useAnnouncement';
import {MeasurementFields} from './BagFields';
import {
  toBagFormValues,
  useMeasurementFocus,
  useBagForm,
  useBagSavedFeedback,
} from './useBagForm';

interface WeighBagsFormProps {
  /** Read once, on mount, since saved bags drop out of later results. */
  bagIds: string[];
  firstBag: Bag;
  draftKey: string;
  event: CleanupEvent;
  sections: Section[];
  onFinish(): void;
}

/** One form serves every bag, so that the keyboard stays open. */
export function WeighBagsForm({
  bagIds,
  firstBag,
  draftKey,
  event,
  sections,
  onFinish,
}: WeighBagsFormProps) {
  const styles = useStyles();
  const confirmSavedBag = useBagSavedFeedback();
  const localization = useLocalization();
  const {t} = localization;
  const {logError} = useServices();
  const repository = useRepository();
  const {showMessage} = useDialogs();
  const [queuedIds] = useState(bagIds);
  const form = useBagForm(event, draftKey, () =>
    toBagFormValues(firstBag, localization),
  );
  const [bagId, label, wasteType, sectionId, notes] = useWatch({
    control: form.control,
    name: ['id', 'label', 'wasteType', 'sectionId', 'notes'],
  });
  const position = queuedIds.indexOf(bagId) + 1;
  const total = queuedIds.length;
  const previousBagId = queuedIds[position - 2];
  const nextBagId = queuedIds[position];
  // Read ahead, so that keys typed during the write reach the next bag.
  const {data: nextBag} = useRepositoryQuery(
    ['nextBagToWeigh', nextBagId],
    async () => (nextBagId ? repository.getBag(nextBagId) : null),
  );
  useMeasurementFocus(form);
  useAnnouncement(label);

  /** An undefined `id` is the end of the queue. */
  async function showBag(id: string | undefined) {
    if (id === undefined) {
      onFinish();
      return;
    }
    try {
      form.resetValues(
        toBagFormValues(await repository.getBag(id), localization),
      );
    } catch (error) {
      logError('read a bag to weigh', error);
      const key =
        id === nextBagId ? 'bags.weighing.nextFailed' : 'error.loadFailed';
      showMessage(t(`${key}Title`), t(`${key}Message`));
    }
  }

  async function saveAndContinue() {
    const isNextBagRead = nextBag && nextBag.id === nextBagId;
    const saved = await form.submitForm({
      save: (_, input) => repository.saveBag(input),
      getNextValues: isNextBagRead
        ? () => toBagFormValues(nextBag, localization)
        : undefined,
    });
    if (saved) {
      // After the last bag, there is no form to go back from.
      confirmSavedBag(saved.input, {canEdit: nextBagId === undefined});
      if (!isNextBagRead) {
        showBag(nextBagId);
      }
    }
  }

  async function leaveBag(id: string | undefined) {
    if (await form.confirmLeave()) {
      await showBag(id);
    }
  }

  return (
    <FormScreen
      title={t('bags.weighing.bagTitle', {label})}
      form={form}
      scrollResetKey={bagId}
      buttons={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('bags.weighing.skip')}
            onPress={() => leaveBag(nextBagId)}
          />
          <Button
            label={t('bags.weighing.saveAndNext')}
            onPress={saveAndContinue}
          />
        </ButtonRow>
      }>
      <View aria-hidden style={styles.track}>
        <View
          style={[styles.progress, {width: `${(100 * position) / total}%`}]}
        />
      </View>
      <ListRow
        title={label}
        subtitle={
          <>
            <AppText variant="detail" color="secondaryText">
              {joinDetails(
                t(`wasteType.${wasteType}`),
                sections.find(section => section.id === sectionId)?.name,
              )}
            </AppText>
            {notes ? (
              <AppText variant="detail" numberOfLines={4}>
                {notes}
              </AppText>
            ) : null}
          </>
        }
        leading={<IconTile icon={WASTE_TYPE_ICONS[wasteType]} />}
        trailing={
          <Pill
            tone="primary"
            label={t('bags.weighing.progress', {position, total})}
          />
        }
      />
      <MeasurementFields
        form={form}
        autoFocus={firstBag.weight === null}
        onSplit={() => showBag(nextBagId)}
      />
      {previousBagId !== undefined && (
        <Button
          variant="text"
          icon="arrow-left"
          label={t('bags.weighing.previous')}
          onPress={() => leaveBag(previousBagId)}
          style={styles.previous}
        />
      )}
    </FormScreen>
  );
}

const useStyles = createThemedStyles(colors => ({
  previous: {alignSelf: 'flex-start'},
  track: {height: 6, borderRadius: 3, backgroundColor: colors.divider},
  progress: {height: 6, borderRadius: 3, backgroundColor: colors.chart},
}));
