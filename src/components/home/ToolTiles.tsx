import { StyleSheet, View } from 'react-native';

import { openTool, type Tool, TOOLS } from '@/components/tools/toolList';
import { ToolButton } from '@/components/ui/ToolButton';
import { SPACE } from '@/theme/metrics';

import { ScanTile } from './ScanTile';

export function ToolTiles() {
  return (
    <View role="group" aria-label="Tools" style={styles.tools}>
      <ScanTile />
      <View style={styles.grid}>
        {Object.values<Tool>(TOOLS).map((tool) => (
          <ToolButton
            key={tool.label}
            icon={tool.icon}
            label={tool.label}
            accent={tool.accent}
            size={56}
            onPress={() => openTool(tool)}
            style={styles.tile}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { gap: SPACE.lg },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.lg },
  tile: { width: '33.33%' },
});
