import type { SubmissionArea, SubmissionValues } from '@/types/submissions';
import { createPersistedStore } from './persisted-store';

interface Draft {
  /** The idempotency key. It is stored so that a retry after a restart creates no second record. */
  id: string;
  /** Also holds the fields that are specific to the area. */
  values: SubmissionValues;
}

interface DraftStore {
  readDraft(): Draft | null;
  /** Null deletes the draft. Resolves once it is in storage. */
  writeDraft(draft: Draft | null): Promise<void>;
}

function createDraftStore(area: SubmissionArea): DraftStore {
  const fieldStore = createPersistedStore('personal', `${area}-draft`, {
    draft: null as Draft | null,
  });
  // The photo has its own store, so that a keystroke does not write it again.
  const photoStore = createPersistedStore('personal', `${area}-draft-photo`, {
    photoBase64: null as string | null,
  });

  return {
    readDraft() {
      const { draft } = fieldStore.getState();
      return draft && { ...draft, values: { ...draft.values, ...photoStore.getState() } };
    },
    async writeDraft(draft) {
      const photoBase64 = draft?.values.photoBase64 ?? null;
      const hasPhotoChanged = photoBase64 !== photoStore.getState().photoBase64;
      await Promise.all([
        fieldStore.setState({
          draft: draft && { ...draft, values: { ...draft.values, photoBase64: null } },
        }),
        hasPhotoChanged && photoStore.setState({ photoBase64 }),
      ]);
    },
  };
}

export const DRAFT_STORES: Record<SubmissionArea, DraftStore> = {
  feedback: createDraftStore('feedback'),
  violations: createDraftStore('violations'),
  maintenance: createDraftStore('maintenance'),
};
