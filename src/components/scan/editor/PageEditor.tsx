import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Stepper } from '@/components/ui/Stepper';
import { ToastBar } from '@/components/ui/ToastBar';
import { Toggle } from '@/components/ui/Toggle';
import type { Scan } from '@/domain/scan';
import { openCamera, openScanPage } from '@/hooks/navigation';
import { usePageEditor } from '@/hooks/scan/usePageEditor';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { SPACE } from '@/theme/metrics';

import { FilterChoices } from './FilterChoices';
import { PageStage } from './PageStage';
import { PageStrip } from './PageStrip';
import { PageTools } from './PageTools';

interface PageEditorProps {
  scan: Scan;
  onExport(): void;
}

// Below this, full-size controls would leave the page less than half of the screen.
const ROOMY_HEIGHT = 700;

export function PageEditor({ scan, onExport }: PageEditorProps) {
  const editor = usePageEditor(scan);
  const [room, onLayout] = useLayoutSize();
  const { session } = scan;
  const { pages, page, index } = editor;
  const isCompact = room !== null && room.height < ROOMY_HEIGHT;
  const isWide = room !== null && room.width > room.height;
  const addPage = () => openCamera({ scan: session.id });

  if (!page) {
    return (
      <Screen>
        <Header align="left" title="Edit pages" />
        <View style={styles.body}>
          <EmptyState
            icon="documents-outline"
            title="No pages"
            hint="Add a page to go on with this scan."
          >
            <Button label="Add page" icon="camera-outline" onPress={addPage} />
          </EmptyState>
          <ToastBar isLasting />
        </View>
      </Screen>
    );
  }

  const crop = () => openScanPage('crop', page);
  return (
    <Screen>
      <Header
        align="left"
        title="Edit pages"
        subtitle={pages.length > 1 ? 'Hold a page to move it' : undefined}
      >
        <Button label="Export" isInBar onPress={onExport} />
      </Header>
      <View onLayout={onLayout} style={[styles.body, isWide && styles.sideBySide]}>
        <PageStage
          page={page}
          onStep={(step) => editor.select(index + step)}
          onZoom={() => openScanPage('close-up', page)}
          onCrop={crop}
        />
        <View style={isWide && styles.sidePanel}>
          <PageStrip
            pages={pages}
            currentIndex={index}
            isCompact={isCompact}
            onSelect={editor.select}
            onMove={editor.move}
          />
          <View style={styles.line}>
            <View style={styles.stepper}>
              <Stepper noun="Page" index={index} count={pages.length} onSelect={editor.select} />
            </View>
            <Toggle
              label="Apply to all"
              isOn={editor.isApplyAll}
              onChange={(isOn) => editor.setApplyAll(page, isOn)}
            />
          </View>
          <FilterChoices
            page={page}
            isCompact={isCompact}
            onChoose={(filter) => editor.setFilter(page, filter)}
          />
          <PageTools
            isCompact={isCompact}
            onCrop={crop}
            onRotate={() => editor.rotate(page)}
            onRetake={() => openCamera({ scan: session.id, retake: page.id })}
            onAdd={addPage}
            onDelete={() => editor.remove(page)}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  sidePanel: { width: 360, justifyContent: 'center' },
  stepper: { flexGrow: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingRight: SPACE.lg,
  },
});
