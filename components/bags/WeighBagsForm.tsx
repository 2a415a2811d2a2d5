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
import {useStores} from '../../state/stores';
import {useDialogs} from '../../state/useDialogs';
import {createThemedStyles} from '../../stylesheets/theme';
import {joinDetails} from '../../translation/recordText';
import {FormScreen} from '../forms/FormScreen';
import {Button} from '../generic/Button';
import {ButtonRow} from '../generic/ButtonRow';
import {IconTile} from '../generic/IconTile';
import {ListRow} from '../generic/ListRow';
import {Pill} from '../generic/Pill';
import {WASTE_TYPE_ICONS} from '../records/recordIcons';
import {useAnnouncement} from '../generic/useAnnouncement';
import {MeasurementFields} from './BagFields';
import {toBagFormValues, useMeasurementFocus, useBagForm} from './useBagForm';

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
  const {showToast} = useStores().feedback;
  const localization = useLocalization();
  const {t} = localization;
  const {haptics, logError} = useServices();
  const repository = useRepository();
  const {showMessage} = useDialogs();
  const [queuedIds] = useState(bagIds);
  const form = useBagForm(event, draftKey, () =>
    toBagFormValues(firstBag, localization),
  );
  const [bagId, label, wasteType, sectionId] = useWatch({
    control: form.control,
    name: ['id', 'label', 'wasteType', 'sectionId'],
  });
  const position = queuedIds.indexOf(bagId) + 1;
  const total = queuedIds.length;
  const nextBagId = queuedIds[position];
  // Read ahead, so that keys typed during the write reach the next bag.
  const {data: nextBag} = useRepositoryQuery(
    ['nextBagToWeigh', nextBagId],
    async () => (nextBagId ? repository.getBag(nextBagId) : null),
  );
  useMeasurementFocus(form);
  useAnnouncement(label);

  async function showNextBag() {
    if (nextBagId === undefined) {
      onFinish();
      return;
    }
    try {
      form.resetValues(
        toBagFormValues(await repository.getBag(nextBagId), localization),
      );
    } catch (error) {
      logError('read the next bag to weigh', error);
      showMessage(
        t('bags.weighing.nextFailedTitle'),
        t('bags.weighing.nextFailedMessage'),
      );
    }
  }

  function saveAndContinue() {
    const isNextBagRead = nextBag && nextBag.id === nextBagId;
    form.submitForm({
      save: (_, input) => repository.saveBag(input),
      getNextValues: isNextBagRead
        ? () => toBagFormValues(nextBag, localization)
        : undefined,
      onSaved: () => {
        haptics.playConfirmation();
        showToast({message: t('common.saved', {name: label})});
        if (!isNextBagRead) {
          showNextBag();
        }
      },
    });
  }

  async function skipBag() {
    if (await form.confirmDiscard()) {
      await showNextBag();
    }
  }

  return (
    <FormScreen
      title={t('bags.weighing.bagTitle', {label})}
      form={form}
      buttons={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('bags.weighing.skip')}
            onPress={skipBag}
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
        subtitle={joinDetails(
          t(`wasteType.${wasteType}`),
          sections.find(section => section.id === sectionId)?.name,
        )}
        leading={<IconTile icon={WASTE_TYPE_ICONS[wasteType]} />}
        trailing={
          <Pill
            tone="primary"
            label={t('bags.weighing.progress', {position, total})}
          />
        }
      />
      <MeasurementFields form={form} autoFocus={firstBag.weight === null} />
    </FormScreen>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {height: 6, borderRadius: 3, backgroundColor: colors.divider},
  progress: {height: 6, borderRadius: 3, backgroundColor: colors.chart},
}));
