import { createStore } from 'zustand/vanilla';
import { draftSchema, getDraftDirectory, type Draft } from '@/domain/draft';
import { DRAFT_DIRECTORY } from '@/domain/paths';
import type { StorageServices } from '@/services/AppServices';
import { createStoredValue } from '@/services/keyValue/KeyValueStorage';
import { createTaskQueue } from './taskQueue';

export type DraftUpdate = Partial<Pick<Draft, 'maskPath' | 'style' | 'step'>>;

/** The sticker in progress, which survives the end of the process. */
export function createDraftStore({ keyValueStorage, documentFiles }: StorageServices) {
  const storedDraft = createStoredValue(keyValueStorage, 'draft', draftSchema);
  const store = createStore<{ draft: Draft | null }>(() => ({ draft: null }));
  const enqueueTask = createTaskQueue();

  /** Never rejects: the next `startDraft` collects whatever a failure leaves behind. */
  function removeDraftFiles(draftId: string): Promise<void> {
    return documentFiles.removeDirectory(getDraftDirectory(draftId)).catch(console.warn);
  }

  /** Also collects the files of imports that were interrupted before their draft was stored. */
  async function removeOtherDrafts(draftId: string): Promise<void> {
    const paths = await documentFiles.listFiles(DRAFT_DIRECTORY);
    const draftIds = new Set(paths.map((path) => path.split('/')[1]));
    draftIds.delete(draftId);
    for (const id of draftIds) await removeDraftFiles(id);
  }

  return {
    ...store,

    async loadDraft(): Promise<void> {
      store.setState({ draft: await storedDraft.readValue() });
    },

    /** Replaces the current draft. The files of `draft` must exist, and a failure removes them. */
    startDraft: (draft: Draft): Promise<void> =>
      enqueueTask(async () => {
        try {
          await storedDraft.writeValue(draft);
        } catch (error) {
          await removeDraftFiles(draft.id);
          throw error;
        }
        store.setState({ draft });
        await removeOtherDrafts(draft.id).catch(console.warn);
      }),

    /** Applies at once, and rejects if the draft could not be stored. */
    updateDraft(fields: DraftUpdate): Promise<void> {
      store.setState(({ draft }) => ({ draft: draft && { ...draft, ...fields } }));
      return enqueueTask(async () => {
        const { draft } = store.getState();
        if (draft) await storedDraft.writeValue(draft);
      });
    },

    /**
     * Never rejects, so a full disk cannot keep the user on the draft's screens. A stored value
     * that remains has no files, and is dropped at the next launch.
     */
    discardDraft: (): Promise<void> =>
      enqueueTask(async () => {
        const { draft } = store.getState();
        if (!draft) return;
        await storedDraft.removeValue().catch(console.warn);
        store.setState({ draft: null });
        await removeDraftFiles(draft.id);
      }),
  };
}

export type DraftStore = ReturnType<typeof createDraftStore>;
