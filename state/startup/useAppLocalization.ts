import {useMemo, useState} from 'react';

import type {DeviceLocale} from '../../services/types';
import {createLocalization, type Localization} from '../../translation';
import {resolveLocale} from '../../translation/locale';
import {useSettings} from '../stores';
import {useAppStateListener} from '../useAppStateListener';

function readDeviceLocale(locale: DeviceLocale) {
  return {
    languageTags: locale.getLanguageTags(),
    uses24HourClock: locale.uses24HourClock(),
  };
}

/** Follows the language setting, and the phone's settings on each return. */
export function useAppLocalization(locale: DeviceLocale): Localization {
  const languageSetting = useSettings().language;
  const [device, setDevice] = useState(() => readDeviceLocale(locale));

  useAppStateListener(status => {
    if (status === 'active') {
      setDevice(readDeviceLocale(locale));
    }
  });

  const {language, languageTag, regionTag, uses24HourClock} = resolveLocale(
    languageSetting,
    device.languageTags,
    device.uses24HourClock,
  );
  return useMemo(
    () =>
      createLocalization({language, languageTag, regionTag, uses24HourClock}),
    [language, languageTag, regionTag, uses24HourClock],
  );
}
