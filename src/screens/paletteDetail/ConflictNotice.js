import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useStores } from '../../hooks/useAppContext';

/** Says once that a later remote version replaced an edit, which ends the "conflict" state. */
export function ConflictNotice({ palette: { id, syncState } }) {
  const { t } = useTranslation();
  const { acknowledgeConflict } = useStores().cloudSyncStore.getState();
  const hasConflict = syncState === 'conflict';
  const [isVisible, setIsVisible] = useState(false);
  if (hasConflict && !isVisible) setIsVisible(true);

  useEffect(() => {
    if (hasConflict) acknowledgeConflict(id);
  }, [hasConflict, id, acknowledgeConflict]);

  if (!isVisible) return null;
  return (
    <Notice
      title={t('detail.conflictTitle')}
      message={t('detail.conflictMessage')}
      actionLabel={t('common.ok')}
      onAction={() => setIsVisible(false)}
    />
  );
}
