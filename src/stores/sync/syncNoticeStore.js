import * as z from 'zod/mini';
import { createPersistedStore } from '../persistence/createPersistedStore';
import { createSingleRowStorage } from '../persistence/singleRowStorage';

const noticeSchema = z.object({ hasAccountChanged: z.boolean() });

/** Remembers why sync turned itself off, since the user may open Settings only after a restart. */
export function createSyncNoticeStore(persistence) {
  const storage = createSingleRowStorage(persistence, noticeSchema);
  return createPersistedStore({ name: 'syncNotice', storage }, () => ({
    hasAccountChanged: false
  }));
}
