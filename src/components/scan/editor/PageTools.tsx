import { StyleSheet, View } from 'react-native';

import { ToolButton } from '@/components/ui/ToolButton';
import { SPACE } from '@/theme/metrics';

interface PageToolsProps {
  isCompact: boolean;
  onCrop(): void;
  onRotate(): void;
  onRetake(): void;
  onAdd(): void;
  onDelete(): void;
}

export function PageTools({
  isCompact,
  onCrop,
  onRotate,
  onRetake,
  onAdd,
  onDelete,
}: PageToolsProps) {
  const shared = { size: isCompact ? 34 : 44, style: styles.tool };
  return (
    <View style={styles.row}>
      <ToolButton icon="crop-outline" label="Crop" onPress={onCrop} {...shared} />
      <ToolButton icon="refresh-outline" label="Rotate" onPress={onRotate} {...shared} />
      <ToolButton icon="camera-outline" label="Retake" onPress={onRetake} {...shared} />
      <ToolButton icon="add" label="Add page" onPress={onAdd} {...shared} />
      <ToolButton icon="trash-outline" label="Delete" accent="red" onPress={onDelete} {...shared} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm,
    paddingHorizontal: SPACE.xs,
  },
  tool: { flex: 1 },
});
