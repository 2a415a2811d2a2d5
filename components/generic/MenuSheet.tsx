import {View} from 'react-native';

import type {Tone} from '../../stylesheets/colors';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import {getRowPosition, ListRow} from './ListRow';
import {Sheet} from './Sheet';

export interface MenuItem {
  label: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** Marks the current choice of a picker. */
  isSelected?: boolean;
  onPress(): void;
}

interface MenuSheetProps {
  title: string;
  message?: string;
  /** `false` entries are skipped, so that items can be conditional. */
  items: (MenuItem | false)[];
  onDismiss(): void;
}

/** Dismisses itself before it runs the pressed item. */
export function MenuSheet({items, onDismiss, ...content}: MenuSheetProps) {
  const visibleItems = items.filter(item => item !== false);
  return (
    <Sheet {...content} onDismiss={onDismiss}>
      <View>
        {visibleItems.map((item, index) => (
          <ListRow
            key={index}
            title={item.label}
            subtitle={item.detail}
            leading={
              item.icon && (
                <IconTile icon={item.icon} tone={item.tone} size={40} />
              )
            }
            isChecked={item.isSelected}
            checkRole="radio"
            position={getRowPosition(index, visibleItems.length)}
            onPress={() => {
              onDismiss();
              item.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
