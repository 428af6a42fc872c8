import { StyleSheet, View } from 'react-native';

import { Spinner } from '@/components/ui/Spinner';
import { WaitSheet } from '@/components/ui/WaitSheet';
import { cancelPreparing, useSharing } from '@/store/sharing';
import { TOUCH_TARGET } from '@/theme/metrics';

/** Mounted once, for every list that shares. */
export function ShareProgress() {
  const { preparing, isCancelled } = useSharing();
  if (!preparing) return null;

  const { name, type, hasMarks, hasDraft } = preparing;
  const title = hasMarks
    ? 'Adding your marks'
    : hasDraft && type !== 'pdf'
      ? 'Adding your edits'
      : 'Preparing to share';
  return (
    <WaitSheet title={title} subtitle={name} isCancelled={isCancelled} onCancel={cancelPreparing}>
      <View style={styles.spinner}>
        <Spinner label={title} />
      </View>
    </WaitSheet>
  );
}

const styles = StyleSheet.create({
  spinner: { height: TOUCH_TARGET },
});
