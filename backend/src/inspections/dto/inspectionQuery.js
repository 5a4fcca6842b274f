import { idField } from '@towfolk/domain/input';
import { z } from 'zod';

export const inspectionQuerySchema = z.object({ bookingId: idField });
