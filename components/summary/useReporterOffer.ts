import {useNavigation} from '@react-navigation/native';

import {hasReporter} from '../../models/settings';
import {
  useLocalization,
  useRepository,
  useServices,
} from '../../state/contexts';
import {useStores} from '../../state/stores';

/** The one offer to enter who reports, which the first export makes. */
export function useReporterOffer() {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const repository = useRepository();
  const {clock, logError} = useServices();
  const {settings} = useStores();

  function isDue(): boolean {
    const state = settings.store.getState();
    return state.reporterOfferedAt === null && !hasReporter(state);
  }

  /** A failed write only repeats the offer after a restart. */
  function markOffered() {
    const changes = {reporterOfferedAt: clock.getTimestamp()};
    settings.cacheSettings(changes);
    repository
      .updateSettings(changes)
      .catch(error => logError('store reporterOfferedAt', error));
  }

  return {
    isDue,
    markOffered,
    title: t('reporter.offerTitle'),
    action: {
      label: t('reporter.offerAction'),
      onPress: () => navigation.navigate('Reporter'),
    },
  };
}
