import { memo, useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { withGround } from '@/hooks/office/word/shownText';
import { useWriting, useWritten } from '@/hooks/office/word/writing';
import { ON_DOCUMENT } from '@/theme/documentInks';
import { SPACE } from '@/theme/metrics';

import { Aside } from './Aside';
import { bordersOf, indentOf, spacingOf } from './measures';
import { ObjectView } from './ObjectView';
import { ParagraphField } from './ParagraphField';
import { useTypeStyles } from './useTypeStyles';

// The least that still reads as a level, once the screen has shrunk it.
const LEVEL_STEP_PT = 32;
const JUSTIFY = { start: 'flex-start', center: 'center', end: 'flex-end' } as const;

export const ParagraphView = memo(function ParagraphView(props: {
  paragraphKey: number;
  width: number;
}) {
  const { paragraphKey: key, width } = props;
  const { deleteObject } = useWriting();
  const paragraph = useWritten(({ file }) => file.paragraph(key));
  const own = useWritten(({ caret }) => caret.spansOf(key));
  const match = useWritten((_, state) => (state.match?.key === key ? state.match : null));
  const spans = useMemo(
    () => (match ? withGround(own, match.start, match.end, ON_DOCUMENT.match) : own),
    [own, match],
  );
  const type = useTypeStyles(spans, paragraph);
  const { list, shading, rules, objects, notes, isRightToLeft, isAbsent } = paragraph;

  const flexDirection = isRightToLeft ? 'row-reverse' : 'row';
  const indentPt = Math.max(
    paragraph.indentPt,
    paragraph.indentPt && (list?.level ?? 0) * LEVEL_STEP_PT,
  );
  const indent = indentOf(indentPt, paragraph.isInTable ? width / 3 : width);
  const [before, after] = [paragraph.beforePt, paragraph.afterPt].map(spacingOf);
  const isBoxed = shading !== null || Object.keys(rules).length > 0;
  const padding = isBoxed ? styles.inBox : { paddingTop: before + 1, paddingBottom: after + 1 };
  const box = isBoxed && [
    bordersOf(rules),
    { marginTop: before, marginBottom: after, backgroundColor: shading ?? undefined },
    (shading || rules.left || rules.right) && styles.inset,
  ];

  function showObjects(isAboveText: boolean) {
    const here = objects.filter((object) => object.isAboveText === isAboveText);
    if (here.length === 0) return null;
    return (
      <View style={[styles.objects, { flexDirection, justifyContent: JUSTIFY[paragraph.align] }]}>
        {here.map((object) => (
          <ObjectView
            key={`${object.index} of ${objects.length}`}
            object={object}
            room={width}
            onDelete={paragraph.isLocked ? undefined : () => deleteObject(key, object.index)}
          />
        ))}
      </View>
    );
  }

  return (
    <View>
      {showObjects(true)}
      {!isAbsent && (
        <View
          style={[{ flexDirection, [isRightToLeft ? 'marginRight' : 'marginLeft']: indent }, box]}
        >
          {list?.label ? (
            <Text
              style={[
                type.base,
                padding,
                styles.label,
                isRightToLeft && styles.labelOnRight,
                { color: paragraph.markLook.color },
              ]}
            >
              {list.label}
            </Text>
          ) : null}
          <ParagraphField paragraphKey={key} {...{ paragraph, spans, type, padding }} />
        </View>
      )}
      {showObjects(false)}
      {notes.length > 0 && (
        <View style={styles.notes}>
          {notes.map((note, at) => (
            <Aside key={at} {...note} />
          ))}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  inBox: { paddingTop: SPACE.xs, paddingBottom: SPACE.xs },
  inset: { paddingHorizontal: SPACE.sm },
  label: { minWidth: 20, maxWidth: '45%', paddingRight: 6, includeFontPadding: false },
  labelOnRight: { paddingRight: 0, paddingLeft: 6, textAlign: 'right' },
  objects: { flexWrap: 'wrap', columnGap: SPACE.xs },
  notes: { paddingBottom: SPACE.sm },
});
