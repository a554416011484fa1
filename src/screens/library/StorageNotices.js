import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Notice } from '../../components/Notice';
import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useStores } from '../../hooks/useAppContext';

export function StorageNotices() {
  const { t } = useTranslation();
  const { storageStatusStore, flushWrites } = useStores();
  const hasWriteFailed = useStore(storageStatusStore, (state) => state.hasWriteFailed);
  const unreadableCount = useStore(storageStatusStore, (state) => state.unreadableKeys.length);
  const [isUnreadableDismissed, setIsUnreadableDismissed] = useState(false);

  return (
    <>
      {hasWriteFailed && (
        <Notice
          title={t('storage.writeFailedTitle')}
          message={t('storage.writeFailedMessage')}
          actionLabel={t('common.tryAgain')}
          onAction={flushWrites}
          style={styles.notice}
        />
      )}
      {unreadableCount > 0 && !isUnreadableDismissed && (
        <Notice
          title={t('storage.unreadableTitle', { count: unreadableCount })}
          message={t('storage.unreadableMessage')}
          actionLabel={t('common.ok')}
          onAction={() => setIsUnreadableDismissed(true)}
          style={styles.notice}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.md }
});
