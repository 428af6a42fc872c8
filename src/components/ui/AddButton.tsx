import { StyleSheet } from 'react-native';

import { useColors } from '@/theme/palette';

import { Button } from './Button';

/** The dashed button that adds to the list beside it. */
export function AddButton(props: { label: string; onPress(): void }) {
  const style = [styles.dashed, { borderColor: useColors().primary }];
  return <Button icon="add" look="text" style={style} {...props} />;
}

const styles = StyleSheet.create({
  dashed: { borderWidth: 1.5, borderStyle: 'dashed' },
});
