import { diffRevisions, snapshotRevision } from '@towfolk/domain/inspections';
import { useState } from 'react';

/**
 * Pins the revision that was first rendered, since a refetch can replace it mid-read. While a newer
 * one exists, `unseen` is `{ changes, acknowledge }`, and `acknowledge` pins that exact revision.
 */
export function useShownRevision(inspection, role) {
  const [shown, setShown] = useState();
  if (!inspection) return {};

  const current = snapshotRevision(inspection);
  const isOwnNextRevision =
    current.revision === shown?.revision + 1 && inspection.revisions.at(-1)?.by === role;
  if (!shown || isOwnNextRevision) {
    setShown(current);
    return { shownRevision: current.revision };
  }
  const unseen = { changes: diffRevisions(shown, current), acknowledge: () => setShown(current) };
  return {
    shownRevision: shown.revision,
    unseen: current.revision > shown.revision ? unseen : undefined,
  };
}
