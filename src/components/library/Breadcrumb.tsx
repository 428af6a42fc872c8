import { Fragment, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Trail } from '@/domain/listing';
import { ROOT_NAME } from '@/hooks/library/itemWording';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { TOUCH_TARGET } from '@/theme/metrics';

const PARENT_ROOM = 78;

interface BreadcrumbProps {
  trail: Trail;
  onOpen(folderId: string | null): void;
}

export function Breadcrumb({ trail, onOpen }: BreadcrumbProps) {
  const scroller = useRef<ScrollView>(null);
  const [size, onLayout] = useLayoutSize();
  // However long the open folder's name is, the end of its parent's stays in view to be tapped.
  const maxWidth = size ? Math.max(size.width - PARENT_ROOM, PARENT_ROOM) : undefined;
  const crumbs = [{ id: null, name: ROOT_NAME }, ...trail];
  return (
    <ScrollView
      ref={scroller}
      onLayout={onLayout}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
      style={styles.scroller}
      contentContainerStyle={styles.trail}
    >
      {crumbs.slice(0, -1).map(({ id, name }) => (
        <Fragment key={id ?? ROOT_NAME}>
          <Touchable onPress={() => onOpen(id)} style={styles.link}>
            <Text variant="label" color="primary" numberOfLines={1} style={{ maxWidth }}>
              {name}
            </Text>
          </Touchable>
          <Icon name="chevron-forward" size={14} color="faintText" />
        </Fragment>
      ))}
      <Text variant="strong" numberOfLines={1} style={{ maxWidth }}>
        {crumbs[crumbs.length - 1].name}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  trail: { minHeight: TOUCH_TARGET, alignItems: 'center', gap: 6 },
  link: { justifyContent: 'center' },
});
