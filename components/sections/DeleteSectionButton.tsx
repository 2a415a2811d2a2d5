import {useState} from 'react';

import {EMPTY_BAG_FILTER} from '../../models/bag';
import {sumHazardCounts} from '../../models/hazard';
import {isReadOnly} from '../../models/itemStatus';
import type {Section} from '../../models/section';
import type {Repository} from '../../services/repository/types';
import {useLocalization} from '../../state/contexts';
import {useStores} from '../../state/stores';
import {useAction} from '../../state/useAction';
import {useCloseScreen} from '../../state/useCloseScreen';
import {useDialogs} from '../../state/useDialogs';
import {describeDeletion} from '../../translation/deletionText';
import {useRead} from '../../state/useRead';
import {Button} from '../generic/Button';
import {MoveItemsSheet} from '../items/MoveItemsSheet';
import {DeleteBlockedSheet} from './DeleteBlockedSheet';

async function readContents(repository: Repository, {id, eventId}: Section) {
  const bagFilter = {...EMPTY_BAG_FILTER, sectionId: id};
  const [itemCounts, bagIds, hazards, inspections, photos, sections] =
    await Promise.all([
      repository.countSectionItems(id),
      repository.listMovableBagIds(eventId, bagFilter),
      repository.listHazards(eventId, id),
      repository.listInspections(id),
      repository.listSectionPhotos(id),
      repository.listSections(eventId),
    ]);
  const movableHazards = hazards.filter(hazard => !isReadOnly(hazard));
  return {
    itemCounts,
    movableItems: {bagIds, hazardIds: movableHazards.map(hazard => hazard.id)},
    movableHazardCount: sumHazardCounts(movableHazards),
    otherSections: sections.filter(section => section.id !== id),
    inspectionCount: inspections.length,
    photoCount: photos.length,
  };
}

interface OpenSheet {
  name: 'blocked' | 'move';
  contents: Awaited<ReturnType<typeof readContents>>;
}

export function DeleteSectionButton({section}: {section: Section}) {
  const {t} = useLocalization();
  const {showToast} = useStores().feedback;
  const closeScreen = useCloseScreen();
  const runRead = useRead();
  const runAction = useAction();
  const {confirmAction} = useDialogs();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const {name} = section;

  async function deleteSection() {
    const contents = await runRead(repository =>
      readContents(repository, section),
    );
    if (!contents) {
      return;
    }
    if (contents.itemCounts.bagCount + contents.itemCounts.hazardCount > 0) {
      setSheet({name: 'blocked', contents});
      return;
    }
    const isConfirmed = await confirmAction({
      title: t('events.deletion.title', {name}),
      message: describeDeletion(t, contents),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (
      isConfirmed &&
      (await runAction(repository => repository.deleteSection(section.id)))
    ) {
      showToast({message: t('common.deleted', {name})});
      closeScreen();
    }
  }

  return (
    <>
      <Button
        variant="destructiveText"
        icon="delete-outline"
        label={t('sections.delete')}
        onPress={deleteSection}
      />
      {sheet?.name === 'blocked' && (
        <DeleteBlockedSheet
          section={section}
          itemCounts={sheet.contents.itemCounts}
          movableBagCount={sheet.contents.movableItems.bagIds.length}
          hasOtherSection={sheet.contents.otherSections.length > 0}
          onMoveAll={() => setSheet({...sheet, name: 'move'})}
          onDismiss={() => setSheet(null)}
        />
      )}
      {sheet?.name === 'move' && (
        <MoveItemsSheet
          selection={sheet.contents.movableItems}
          hazardCount={sheet.contents.movableHazardCount}
          sections={sheet.contents.otherSections}
          onMoved={deleteSection}
          onDismiss={() => setSheet(null)}
        />
      )}
    </>
  );
}
