import { z } from 'zod';

const photoField = (error) => z.uuid({ error }).toLowerCase();

export const idSubmissionSchema = z.object(
  {
    frontPhotoId: photoField('Add a photo of the front of your ID.'),
    selfiePhotoId: photoField('Add a selfie.'),
  },
  { error: 'Add a photo of the front of your ID, and a selfie.' },
);
