import {View} from 'react-native';

import {useLocalization} from '../../state/contexts';
import {useRepositoryQuery} from '../../state/queries';
import {useCloseScreen} from '../../state/useCloseScreen';
import {Button} from '../generic/Button';
import {GroupHeading} from '../generic/GroupHeading';
import {IconTile} from '../generic/IconTile';
import {getRowPosition, ListRow} from '../generic/ListRow';
import {QueryScreen} from '../generic/QueryView';
import {Screen} from '../generic/Screen';
import {ScrollBody} from '../generic/ScrollBody';
import type {StackProps} from '../routes';
import {useBackup} from '../settings/useBackup';
import {useEventExports} from '../summary/useEventExports';
import {RemainingNotices} from './RemainingNotices';
import {ResultCard} from './ResultCard';

/** Follows Close: the result, what stays open, and the next steps. */
export function EventClosedScreen({
  navigation,
  route,
}: StackProps<'EventClosed'>) {
  const {eventId} = route.params;
  const {t, formatDateTime} = useLocalization();
  const closeScreen = useCloseScreen();
  const {saveBackup} = useBackup();
  const {exportPdfReport} = useEventExports(eventId);
  const query = useRepositoryQuery(
    ['eventClosed', eventId],
    async repository => ({
      summary: await repository.getEventSummary(eventId),
      fileUri: await repository.getAfterPhotoFileUri(eventId),
      backedUpAt: await repository.getEventBackupTime(eventId),
    }),
  );

  const backedUpAt = query.data?.backedUpAt;
  const steps = [
    {
      title: t('summary.export.pdf'),
      subtitle: t('closing.pdfDetail'),
      leading: <IconTile icon="file-chart-outline" />,
      onPress: () => exportPdfReport(),
    },
    {
      title: t('settings.saveBackup'),
      subtitle: backedUpAt
        ? t('closing.backedUp', {dateTime: formatDateTime(backedUpAt)})
        : t('closing.notBackedUp'),
      leading: backedUpAt ? (
        <IconTile icon="check" tone="success" />
      ) : (
        <IconTile icon="tray-arrow-down" />
      ),
      onPress: () => saveBackup(),
    },
    {
      title: t('events.repeat'),
      subtitle: t('closing.repeatDetail'),
      leading: <IconTile icon="repeat" />,
      onPress: () =>
        navigation.navigate('EventForm', {repeatedEventId: eventId}),
    },
  ];

  return (
    <QueryScreen query={query} title={t('events.statusChanged.close')}>
      {({summary, fileUri}) => (
        <Screen
          title={summary.event.name}
          backIcon="close"
          footer={<Button label={t('common.done')} onPress={closeScreen} />}>
          <ScrollBody>
            <ResultCard summary={summary} fileUri={fileUri} />
            <RemainingNotices summary={summary} />
            <View>
              <GroupHeading title={t('closing.heading')} />
              {steps.map((step, index) => (
                <ListRow
                  key={step.title}
                  {...step}
                  hasChevron
                  position={getRowPosition(index, steps.length)}
                />
              ))}
            </View>
          </ScrollBody>
        </Screen>
      )}
    </QueryScreen>
  );
}
