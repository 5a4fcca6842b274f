import { MAX_CLAIM_PHOTOS } from '@towfolk/domain/claims';
import { useEffect } from 'react';
import { showSuccess } from '../services/toasts';
import { CLAIM_SUBJECTS } from './useClaim';
import { useLeaveGuard } from './useLeaveGuard';
import { usePhotoUploads } from './usePhotoUploads';
import { useSchemaForm } from './useSchemaForm';

/** One side of a claim: words, and photos that upload as they are picked. `send` may back out. */
export function useEvidenceForm(schema, { defaultValues, send, success, isVisible }) {
  const uploads = usePhotoUploads({ purpose: 'claim', limit: MAX_CLAIM_PHOTOS });
  const form = useSchemaForm(schema, {
    defaultValues: { text: '', photoIds: [], ...defaultValues },
    save: send,
    refreshes: CLAIM_SUBJECTS,
    onSuccess: (sent) => sent && showSuccess(success),
  });
  const { setValue, formState } = form;
  const joinedIds = uploads.photoIds.join();
  useEffect(() => {
    const photoIds = joinedIds ? joinedIds.split(',') : [];
    setValue('photoIds', photoIds, { shouldValidate: formState.isSubmitted });
  }, [joinedIds, setValue, formState.isSubmitted]);
  const hasInput = formState.isDirty || uploads.photos.length + uploads.convertingCount > 0;
  useLeaveGuard(isVisible && hasInput);
  return { form, uploads, hasInput };
}
