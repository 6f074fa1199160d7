import { useId, useState } from 'react';

import { applyEdits, type TextEdit } from '@/domain/textEdit';
import { useServerQuery } from '@/hooks/useServerQuery';
import type { Overwriting } from '@/services/files/lookups';
import { openText, saveText, undoSave, type TextFile } from '@/services/files/text';
import { changeFiles, onFiles } from '@/stores/fileQueries';
import { serverQuery } from '@/stores/serverData';

export interface Draft {
  saved: TextFile;
  text: string;
  /** Goes up when the text is replaced other than by typing. */
  revision: number;
}

export type OpenTextFile = ReturnType<typeof useTextFile>;

/**
 * A file and what is typed into it. The text lives here, in memory, so it outlasts the web view,
 * and the file is read once, so that no refresh can replace it.
 */
export function useTextFile(path: string) {
  const [draft, setDraft] = useState<Draft | null>(null);
  const opening = useServerQuery(
    serverQuery(['text', useId()], async ({ files }) => openText(await files.store(), path)),
    { enabled: !draft, gcTime: 0, structuralSharing: false },
  );
  if (!draft && opening.data)
    setDraft({ saved: opening.data, text: opening.data.text, revision: 0 });

  const update = (change: (now: Draft) => Partial<Draft>) =>
    setDraft((now) => now && { ...now, ...change(now) });
  const show = (saved: TextFile) =>
    update(({ revision }) => ({ saved, text: saved.text, revision: revision + 1 }));

  return {
    opening,
    draft,
    hasChanges: draft !== null && draft.text !== draft.saved.text,
    edit: (revision: number, edits: TextEdit[]) =>
      update((now) => (now.revision === revision ? { text: applyEdits(now.text, edits) } : {})),
    async save(options?: Overwriting) {
      if (!draft) return;
      const saved = await changeFiles((store) => saveText(store, draft.saved, draft.text, options));
      // They differ only when a pasted byte order mark has become the file's own.
      update(({ text, revision }) =>
        saved.text === draft.text
          ? { saved }
          : { saved, text: text.replace(/^\ufeff/, ''), revision: revision + 1 },
      );
    },
    undoSave: async () => draft && show(await changeFiles((store) => undoSave(store, draft.saved))),
    reload: async () => show(await onFiles((store) => openText(store, path))),
  };
}
