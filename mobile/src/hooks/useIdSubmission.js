import { useRef, useState } from 'react';
import { accountKeys } from '../api/keys';
import { uploadPhoto } from '../api/photos';
import { submitVerification } from '../api/verification';
import { updateViewer } from '../stores/session';
import { useAction } from './useAction';
import { useCheckoutInRoute } from './useWaitingCheckout';

/** Sends the local `front` and `selfie` photos for review. `progress` runs from 0 to 1. */
export function useIdSubmission({ front, selfie }) {
  const checkout = useCheckoutInRoute();
  const [progress, setProgress] = useState(0);
  // A retry on a weak signal sends only the photo that didn't get through.
  const idsByUri = useRef({});

  async function upload(uri, doneBefore) {
    const onProgress = (share) => setProgress((doneBefore + share) / 2);
    onProgress(0);
    return (idsByUri.current[uri] ??= (await uploadPhoto(uri, 'id', onProgress)).id);
  }

  const submission = useAction(
    async () => {
      const frontPhotoId = await upload(front, 0);
      const selfiePhotoId = await upload(selfie, 1);
      updateViewer(await submitVerification({ frontPhotoId, selfiePhotoId, checkout }));
    },
    { refreshes: [accountKeys.subject], inlineError: true },
  );
  return { ...submission, progress };
}
