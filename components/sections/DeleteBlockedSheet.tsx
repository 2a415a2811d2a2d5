import {useNavigation} from '@react-navigation/native';

import type {Section} from '../../models/section';
import {useLocalization} from '../../state/contexts';
import {formatRecordCounts} from '../../translation/deletionText';
import {MenuSheet} from '../generic/MenuSheet';
import {useSectionTabLinks} from './useSectionTabLinks';

interface DeleteBlockedSheetProps {
  section: Section;
  itemCounts: {bagCount: number; hazardCount: number; handedOverCount: number};
  movableBagCount: number;
  hasOtherSection: boolean;
  onMoveAll(): void;
  onDismiss(): void;
}

export function DeleteBlockedSheet({
  section,
  itemCounts,
  movableBagCount,
  hasOtherSection,
  onMoveAll,
  onDismiss,
}: DeleteBlockedSheetProps) {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const {openBags, openTab} = useSectionTabLinks(section);
  const {bagCount, hazardCount, handedOverCount} = itemCounts;
  const hasMovableItem = bagCount + hazardCount > handedOverCount;
  return (
    <MenuSheet
      title={t('sections.deleteBlocked.title')}
      message={t('sections.deleteBlocked.message', {
        records: formatRecordCounts(t, itemCounts).join(', '),
        count: bagCount + hazardCount,
      })}
      items={[
        handedOverCount > 0 && {
          label: t('sections.deleteBlocked.handedOver', {
            count: handedOverCount,
          }),
          detail: t('sections.deleteBlocked.handedOverHint'),
          icon: 'truck-outline',
          tone: 'warning',
          onPress: () => openTab('Handover'),
        },
        hasMovableItem &&
          hasOtherSection && {
            label: t('sections.deleteBlocked.moveAll'),
            icon: 'swap-horizontal',
            onPress: onMoveAll,
          },
        movableBagCount > 0 &&
          hasOtherSection && {
            label: t('sections.deleteBlocked.chooseBags'),
            icon: 'checkbox-multiple-marked-outline',
            onPress: () => openBags({isSelecting: true}),
          },
        hasMovableItem &&
          !hasOtherSection && {
            label: t('sections.add'),
            detail: t('sections.deleteBlocked.addSectionHint'),
            icon: 'plus',
            onPress: () =>
              navigation.navigate('SectionForm', {eventId: section.eventId}),
          },
      ]}
      onDismiss={onDismiss}
    />
  );
}
