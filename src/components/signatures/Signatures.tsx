import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AddButton } from '@/components/ui/AddButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { StoredImage } from '@/components/ui/StoredImage';
import { Text } from '@/components/ui/Text';
import { useSignatures } from '@/hooks/signatures/useSignatures';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';

import { SignaturePad } from './SignaturePad';

const HINT =
  'Open a PDF and choose Sign to place one with a tap. They are kept only on this phone.';

export function Signatures() {
  const colors = useColors();
  const { saved, remove } = useSignatures();
  const [isDrawing, setIsDrawing] = useState(false);
  const adding = { label: 'New signature', onPress: () => setIsDrawing(true) };

  return (
    <Screen>
      <Header title="Signatures" />
      {saved?.length === 0 && (
        <EmptyState
          icon="create-outline"
          title="No signatures yet"
          hint="Draw your signature or initials once, and place them on any PDF with a tap."
        >
          <Button icon="add" {...adding} />
        </EmptyState>
      )}
      {saved && saved.length > 0 && (
        <ScrollView contentContainerStyle={styles.list}>
          {saved.map((signature) => (
            <Card key={signature.id} style={styles.card}>
              <View
                accessible
                role="img"
                aria-label={signature.label}
                style={[styles.paper, { backgroundColor: colors.paper }]}
              >
                <StoredImage
                  path={signature.imagePath}
                  contentFit="contain"
                  style={styles.picture}
                />
              </View>
              <IconButton
                icon="trash-outline"
                label={`Delete ${signature.label.toLowerCase()}`}
                color="danger"
                onPress={() => remove(signature)}
              />
            </Card>
          ))}
          <AddButton {...adding} />
          <Text variant="meta" color="secondText" isCentered>
            {HINT}
          </Text>
        </ScrollView>
      )}
      {isDrawing && <SignaturePad onClose={() => setIsDrawing(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: 'center', width: '100%', maxWidth: 560, gap: SPACE.md, padding: SPACE.lg },
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, padding: SPACE.sm },
  paper: { flex: 1, padding: SPACE.md, borderRadius: RADIUS.thumbnail },
  picture: { height: 72 },
});
