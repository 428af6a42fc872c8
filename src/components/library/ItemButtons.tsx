import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import type { Document } from '@/domain/document';
import { useServices } from '@/hooks/useServices';
import { attempt } from '@/store/notices';
import { SPACE } from '@/theme/metrics';

export function StarButton({ document: { id, name, isFavorite } }: { document: Document }) {
  const { library } = useServices();
  return (
    <Touchable
      aria-label={`${isFavorite ? 'Unstar' : 'Star'} ${name}`}
      onPress={() => attempt(library.setFavorite([id], !isFavorite))}
      style={styles.star}
    >
      {isFavorite ? (
        <Icon name="star" accent="amber" size={20} />
      ) : (
        <Icon name="star-outline" color="faintText" size={20} />
      )}
    </Touchable>
  );
}

export function MenuButton({ name, onPress }: { name: string; onPress(): void }) {
  return (
    <IconButton
      icon="ellipsis-vertical"
      label={`More for ${name}`}
      color="secondText"
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  // Drawn close to the menu button, and lapping over the row, to leave the name more room.
  star: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginLeft: -SPACE.lg,
    paddingRight: SPACE.xs,
  },
});
