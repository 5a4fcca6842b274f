import { useQuery } from '@tanstack/react-query';
import {
  awaitedParties,
  BLANK_INSPECTION,
  listChecklistItems,
  findCurrentInspection,
  isAgreed,
  isInspectionOpen,
} from '@towfolk/domain/inspections';
import { fetchInspections } from '../api/inspections';
import { inspectionKeys } from '../api/keys';
import { getInspectionLink } from '../services/inspectionDelivery';
import { useOutboxItems } from '../services/outbox';
import { useSavedDraft } from '../stores/inspectionDrafts';
import { useViewer } from '../stores/session';

// A reply that version 1 cached has no revisions, addenda or marks.
const fillMissingFields = (replies) => replies.map((reply) => ({ ...BLANK_INSPECTION, ...reply }));

function getStage({ query, inspection, unsent, savedDraft, isOpen, isFrozen }, role) {
  if (unsent) return unsent.refusal ? 'refused' : 'sending';
  if (isFrozen) return savedDraft ? 'addendum' : 'agreed';
  if (savedDraft && isOpen) return 'draft';
  if (!inspection) {
    // Not knowing is no reason to wait: a recording joins whatever the server has.
    if (isOpen) return 'blank';
    return query.data ? 'closed' : 'unloaded';
  }
  if (!isOpen) return 'lapsed';
  return awaitedParties(inspection).includes(role) ? 'toConfirm' : 'awaitingOther';
}

function buildInitialDraft(booking, { inspection, isFrozen }) {
  const empty = { seenRevision: inspection?.revision ?? 0, photos: [], checklist: {}, notes: '' };
  if (isFrozen) return empty;
  if (inspection) {
    return { ...empty, checklist: inspection.checklist, notes: inspection[`${booking.role}Notes`] };
  }
  return {
    ...empty,
    checklist: Object.fromEntries(listChecklistItems(booking).map(({ id }) => [id, false])),
  };
}

/**
 * One handover as this phone knows it: the server's `inspection`, the `draft`, and what is `unsent`.
 * A return also has its `setAside` records, and the `pickup` if that has photos to compare with.
 */
export function useHandover(booking, kind) {
  const identity = { authorId: useViewer()?.id, bookingId: booking.id, kind };
  const savedDraft = useSavedDraft(identity);
  const outboxItems = useOutboxItems();
  const findUnsent = (itemKind) =>
    outboxItems.find(({ link }) => link === getInspectionLink(booking.id, itemKind));
  const query = useQuery({
    queryKey: inspectionKeys.list(booking.id),
    queryFn: () => fetchInspections(booking.id),
    select: fillMissingFields,
  });
  const inspections = query.data ?? [];
  const inspection = findCurrentInspection(inspections, kind);
  const pickup = findCurrentInspection(inspections, 'pickup');
  const hasPickup = Boolean(pickup ?? findUnsent('pickup'));
  const state = {
    query,
    inspection,
    savedDraft,
    unsent: findUnsent(kind),
    isOpen: isInspectionOpen(kind, { status: booking.status, hasPickup }),
    isFrozen: Boolean(inspection) && isAgreed(inspection),
  };
  return {
    ...state,
    kind,
    stage: getStage(state, booking.role),
    draft: savedDraft ?? { ...identity, ...buildInitialDraft(booking, state) },
    pickup: kind === 'return' && pickup?.photos.length ? pickup : undefined,
    setAside: inspections.filter((other) => other.kind === kind && other.setAsideAt),
  };
}
