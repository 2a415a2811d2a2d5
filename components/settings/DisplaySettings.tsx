import {useState} from 'react';
import {View} from 'react-native';

import {APPEARANCES, LANGUAGES, type Language} from '../../models/settings';
import {useUpdateSettings} from '../../state/useUpdateSettings';
import {useLocalization} from '../../state/contexts';
import {useSettings} from '../../state/stores';
import {GroupHeading} from '../generic/GroupHeading';
import {IconTile} from '../generic/IconTile';
import {getRowPosition, ListRow} from '../generic/ListRow';
import {MenuSheet} from '../generic/MenuSheet';

/** Never translated, so that a language can be found from any other one. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  nl: 'Nederlands',
};

export function DisplaySettings() {
  const {t} = useLocalization();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const [openMenuIndex, setOpenMenuIndex] = useState<number | null>(null);

  const menus = [
    {
      title: t('settings.language'),
      icon: 'translate' as const,
      items: (['system', ...LANGUAGES] as const).map(language => ({
        label:
          language === 'system'
            ? t('settings.choice.system')
            : LANGUAGE_NAMES[language],
        isSelected: language === settings.language,
        onPress: () => updateSettings({language}),
      })),
    },
    {
      title: t('settings.appearance'),
      icon: 'theme-light-dark' as const,
      items: APPEARANCES.map(appearance => ({
        label: t(`settings.choice.${appearance}`),
        isSelected: appearance === settings.appearance,
        onPress: () => updateSettings({appearance}),
      })),
    },
  ];
  const openMenu = openMenuIndex === null ? undefined : menus[openMenuIndex];

  return (
    <View>
      <GroupHeading title={t('settings.displayHeading')} />
      {menus.map(({title, icon, items}, index) => (
        <ListRow
          key={icon}
          title={title}
          subtitle={items.find(item => item.isSelected)?.label}
          leading={<IconTile icon={icon} />}
          hasChevron
          position={getRowPosition(index, menus.length)}
          onPress={() => setOpenMenuIndex(index)}
        />
      ))}
      {openMenu && (
        <MenuSheet
          title={openMenu.title}
          items={openMenu.items}
          onDismiss={() => setOpenMenuIndex(null)}
        />
      )}
    </View>
  );
}
