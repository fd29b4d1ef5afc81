import { StyleSheet, View } from 'react-native';

import { PermissionBanner } from '../../shared/permission-banner';
import { SPACING } from '../../ui/tokens';
import { SyncBanner } from './sync-banner';
import type { DeadlineSync } from './use-deadline-sync';

export function DeadlineBanners({ sync }: { sync: DeadlineSync }) {
  return (
    <View style={styles.banners}>
      {sync.link && <SyncBanner link={sync.link} onRetry={sync.startSync} />}
      <PermissionBanner />
      {/* Adds the gap below the last banner, and no height when there is none. */}
      <View />
    </View>
  );
}

const styles = StyleSheet.create({ banners: { gap: SPACING.sm } });
