import { Fragment } from 'react';
import { View } from 'react-native';

import { CommandRow } from './CommandRow';
import { MenuItem, type MenuItemProps, MenuRule } from './MenuItem';
import { Sheet } from './Sheet';

interface MenuSheetProps {
  title: string;
  subtitle?: string;
  /** Side by side above the groups, so that a long menu fits a small phone. */
  commands?: MenuItemProps[];
  /** A rule stands between groups. */
  groups: MenuItemProps[][];
  onClose(): void;
}

/** Closes itself before the chosen item acts. */
export function MenuSheet({ commands, groups, ...sheet }: MenuSheetProps) {
  const choose = (item: MenuItemProps) => () => {
    sheet.onClose();
    item.onPress();
  };
  return (
    <Sheet {...sheet}>
      <View>
        {commands && (
          <CommandRow
            label="Commands"
            commands={commands.map((command) => ({ ...command, onPress: choose(command) }))}
          />
        )}
        {groups
          .filter((group) => group.length > 0)
          .map((group, index) => (
            <Fragment key={group[0].label}>
              {(index > 0 || commands) && <MenuRule />}
              {group.map((item) => (
                <MenuItem key={item.label} {...item} onPress={choose(item)} />
              ))}
            </Fragment>
          ))}
      </View>
    </Sheet>
  );
}
