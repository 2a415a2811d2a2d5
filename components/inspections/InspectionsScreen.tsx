import {FlashList} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';

import {isEventEditable} from '../../models/event';
import {useLocalization} from '../../state/contexts';
import {useRepositoryQuery} from '../../state/queries';
import {SCREEN_MARGIN} from '../../stylesheets/metrics';
import {EmptyState} from '../generic/EmptyState';
import {GroupHeading} from '../generic/GroupHeading';
import {QueryView} from '../generic/QueryView';
import {Screen} from '../generic/Screen';
import type {StackProps} from '../routes';
import {InspectionCard} from './InspectionCard';

/** A card can hold nine photos, so few cards are mounted ahead. */
const DRAW_DISTANCE = 100;

/** Every inspection of a section, latest first. */
export function InspectionsScreen({route}: StackProps<'Inspections'>) {
  const {eventId, sectionId} = route.params;
  const {t} = useLocalization();
  const query = useRepositoryQuery(['inspections', sectionId], repository =>
    Promise.all([
      repository.getEvent(eventId),
      repository.getSectionRow(sectionId),
      repository.listInspections(sectionId),
      repository.listSectionPhotos(sectionId),
    ]),
  );
  return (
    <Screen title={t('inspections.heading')}>
      <QueryView query={query}>
        {([event, section, inspections, photos]) =>
          inspections.length === 0 ? (
            <EmptyState
              icon="clipboard-search-outline"
              title={t('inspections.none')}
            />
          ) : (
            <FlashList
              data={inspections}
              keyExtractor={inspection => inspection.id}
              renderItem={({item}) => (
                <View style={styles.card}>
                  <InspectionCard
                    eventId={eventId}
                    inspection={item}
                    inspections={inspections}
                    sectionPhotos={photos}
                    isEditable={isEventEditable(event.status)}
                  />
                </View>
              )}
              ListHeaderComponent={<GroupHeading title={section.name} />}
              drawDistance={DRAW_DISTANCE}
              maintainVisibleContentPosition={{disabled: true}}
              contentContainerStyle={styles.content}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, paddingBottom: 72},
  card: {paddingBottom: 12},
});
