import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import type { LibraryItem } from '@/domain/listing';
import { useColors } from '@/theme/palette';

/** What a row and a tile have in common. */
export interface ItemProps {
  item: LibraryItem;
  /** Where it lives, for a list that spans folders. */
  place?: string;
  /** The search that lists it, which may have matched its text. */
  search?: string;
  /** Given while items are being chosen. A number is the item's place in the order of choosing. */
  chosen?: boolean | number;
  actions?: ReactNode;
  isDisabled?: boolean;
  onPress(): void;
  onLongPress?(): void;
}

interface ItemFrameProps extends ItemProps {
  style: StyleProp<ViewStyle>;
  bodyStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The actions lie beside the item's own target, so that a screen reader finds each. */
export function ItemFrame(props: ItemFrameProps) {
  const { chosen, actions, isDisabled, onPress, onLongPress, style, bodyStyle, children } = props;
  const colors = useColors();
  const isChoice = chosen !== undefined;
  // A row that is selected by holding it stays a button: a new role would lose the finger on it.
  const isCheckbox = isChoice && !onLongPress;
  const look = chosen
    ? { backgroundColor: colors.primaryTint, borderColor: colors.primary }
    : { backgroundColor: colors.panel, borderColor: colors.border };
  return (
    <View style={[style, look]}>
      <Touchable
        role={isCheckbox ? 'checkbox' : 'button'}
        aria-checked={isCheckbox ? Boolean(chosen) : undefined}
        aria-selected={isCheckbox ? undefined : Boolean(chosen)}
        disabled={isDisabled}
        onPress={onPress}
        onLongPress={onLongPress}
        style={bodyStyle}
      >
        {children}
      </Touchable>
      {!isChoice && actions}
    </View>
  );
}
