import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DrawingView } from '@/components/drawing/DrawingView';
import { Spinner } from '@/components/ui/Spinner';
import type { DrawnPage } from '@/domain/drawing';
import type { SheetView } from '@/domain/sheetLook';
import { SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';
import { fitInside, type Size } from '@/utils/fit';
import { startWork } from '@/utils/startWork';

interface ChartSheetProps {
  name: string;
  view: SheetView;
  stage: Size;
  onFailure(error: unknown): void;
}

// The chart is laid out for the screen, so that its labels of 9 points stay readable.
const UNITS_PER_PT = 1.1;

/** A tab that holds one chart and no cells. */
export function ChartSheet({ name, view, stage, onFailure }: ChartSheetProps) {
  const colors = useColors();
  const [page, setPage] = useState<DrawnPage>();
  const room = { width: stage.width - 2 * SPACE.sm, height: stage.height - 2 * SPACE.sm };
  const { width, height } = fitInside(Math.max(1, room.width / room.height), room);

  useEffect(() => {
    const size = { widthPt: width / UNITS_PER_PT, heightPt: height / UNITS_PER_PT };
    return startWork(
      (task) => view.drawChart(size, task),
      (items) => setPage({ ...size, items }),
      onFailure,
    );
  }, [view, width, height, onFailure]);

  return (
    <View style={[styles.stage, { backgroundColor: colors.stage }]}>
      {page ? (
        <DrawingView page={page} width={width} label={`Chart: ${name}`} />
      ) : (
        <Spinner label="Drawing the chart" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
