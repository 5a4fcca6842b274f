import { useQuery } from '@tanstack/react-query';
import { awaitedParties, checklistFor, isAgreed } from '@towfolk/domain/inspections';
import { fetchInspections } from '../api/inspections';
import { handoverLane } from '../services/inspectionDelivery';
import { useOutboxItems } from '../services/outbox';
import { useSavedDraft } from '../stores/inspectionDrafts';
import { useViewer } from '../stores/session';

function stageOf({ query, inspection, unsent, savedDraft, isOpen }, role) {
  if (unsent) return unsent.refusal ? 'refused' : 'sending';
  if (savedDraft && isOpen) return 'draft';
  if (!inspection) {
    // Not knowing is no reason to wait: a recording joins whatever the server has.
    if (isOpen) return 'blank';
    return query.data ? 'closed' : 'unloaded';
  }
  if (isAgreed(inspection)) return 'agreed';
  if (!isOpen) return 'lapsed';
  return awaitedParties(inspection).includes(role) ? 'toConfirm' : 'awaitingOther';
}

const startingPoint = ({ type, role }, inspection) => ({
  seenRevision: inspection?.revision ?? 0,
  photos: [],
  checklist:
    inspection?.checklist ?? Object.fromEntries(checklistFor(type).map(({ id }) => [id, false])),
  notes: inspection?.[`${role}Notes`] ?? '',
});

/** One handover as this phone knows it: the server's `inspection`, the `draft`, and what is `unsent`. */
export function useHandover(booking, kind) {
  const identity = { authorId: useViewer()?.id, bookingId: booking.id, kind };
  const savedDraft = useSavedDraft(identity);
  const [unsent] = useOutboxItems({ lane: handoverLane(booking.id, kind) });
  const query = useQuery({
    queryKey: ['inspections', booking.id],
    queryFn: () => fetchInspections(booking.id),
  });
  const find = (wanted) => query.data?.find((one) => one.kind === wanted);
  const inspection = find(kind);
  const known = { query, inspection, unsent, savedDraft, isOpen: booking.actions.includes(kind) };
  return {
    ...known,
    kind,
    stage: stageOf(known, booking.role),
    draft: savedDraft ?? { ...identity, ...startingPoint(booking, inspection) },
    pickup: kind === 'return' ? find('pickup') : undefined,
  };
}
