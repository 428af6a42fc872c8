import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ToastBar } from '@/components/ui/ToastBar';
import type { Markup } from '@/hooks/viewer/markup/createMarkup';
import { SPACE, TOUCH_TARGET } from '@/theme/metrics';

import { HistoryButtons, useIsBarNarrow } from './markup/ToolBar';
import { ToolHint } from './markup/ToolHint';
import { ToolOptions } from './markup/ToolOptions';
import { Tray, TRAY_HEIGHT } from './markup/Tray';
import { ReadingNotice } from './ReadingNotice';

/** The last page scrolls clear of the controls, as its foot is where one signs. */
export const FOOTROOM = TRAY_HEIGHT + TOUCH_TARGET + SPACE.sm;

/** What floats over the pages. It takes none of the stage's room, so a tool never shifts them. */
export function StageControls({ markup, children }: { markup: Markup; children: ReactNode }) {
  const isBarNarrow = useIsBarNarrow();
  return (
    <View style={styles.controls}>
      <View style={styles.messages}>
        <ToolHint markup={markup} />
        <ReadingNotice texts={markup.texts} />
        <ToastBar bottom={0} />
      </View>
      <View style={styles.foot}>
        <View style={styles.standing}>
          {children}
          {isBarNarrow && (
            <Tray>
              <HistoryButtons markup={markup} isBare />
            </Tray>
          )}
        </View>
        <ToolOptions markup={markup} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  messages: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    pointerEvents: 'box-none',
  },
  // One line where there is room, as on a phone's side.
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    padding: SPACE.sm,
    paddingTop: SPACE.xs,
    pointerEvents: 'box-none',
  },
  standing: {
    flexDirection: 'row',
    flexGrow: 1,
    flexBasis: 240,
    justifyContent: 'space-between',
    paddingLeft: SPACE.sm,
    pointerEvents: 'box-none',
  },
});
