import type {ReactNode} from 'react';

import type {Tone} from '../../stylesheets/colors';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import {ListRow} from './ListRow';
import {Sheet} from './Sheet';
import {SheetRows} from './SheetRows';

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
  /** Shown above the items. */
  children?: ReactNode;
}

/** Dismisses itself before it runs the pressed item. */
export function MenuSheet({
  items,
  onDismiss,
  children,
  ...content
}: MenuSheetProps) {
  return (
    <Sheet {...content} onDismiss={onDismiss}>
      {children}
      <SheetRows
        rows={items.filter(item => item !== false)}
        renderRow={(item, position) => (
          <ListRow
            title={item.label}
            subtitle={
              item.detail ? (
                <AppText variant="detail" color="secondaryText">
                  {item.detail}
                </AppText>
              ) : null
            }
            leading={
              item.icon && (
                <IconTile icon={item.icon} tone={item.tone} size={40} />
              )
            }
            isChecked={item.isSelected}
            selectionRole="radio"
            position={position}
            onPress={() => {
              onDismiss();
              item.onPress();
            }}
          />
        )}
      />
    </Sheet>
  );
}
