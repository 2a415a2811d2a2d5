import type {TFunction} from 'i18next';
import {useWindowDimensions} from 'react-native';

import {useLocalization} from '../../state/contexts';
import type {IconName} from '../generic/Icon';
import type {EventTabRoutes} from '../routes';

export type TabName = keyof EventTabRoutes;

export const TAB_ICONS: Record<TabName, IconName> = {
  Sections: 'beach',
  Bags: 'sack',
  Hazards: 'alert-outline',
  Handover: 'truck-outline',
  Issues: 'flag-outline',
  Summary: 'chart-bar',
};

export const TAB_INDICATOR_WIDTH = 52;

/** Approximate width of one character of a label, at font scale 1. */
const CHARACTER_WIDTH = 7;

/** The full name, which the label may shorten. */
export function getTabTitle(t: TFunction, tabName: TabName): string {
  return tabName === 'Hazards'
    ? t('hazards.listTitle')
    : t(`events.tab.${tabName}`);
}

/** Whether all labels fit at the window's width, font scale and language. */
export function useHasTabLabels(): boolean {
  const {t} = useLocalization();
  const {width, fontScale} = useWindowDimensions();
  const requiredWidth = (Object.keys(TAB_ICONS) as TabName[])
    .map(name => t(`events.tab.${name}`).length * CHARACTER_WIDTH * fontScale)
    .reduce((sum, label) => sum + Math.max(label, TAB_INDICATOR_WIDTH), 0);
  return requiredWidth <= width;
}
