import { reportSchema } from '@towfolk/domain/chat';
import { fileReport } from '../api/safety';
import { useSchemaForm } from './useSchemaForm';

export const useReportForm = ({ listingId, personId, conversationId }, onSuccess) =>
  useSchemaForm(reportSchema, {
    defaultValues: { listingId, personId, conversationId, reason: null, details: '' },
    save: fileReport,
    success: 'Report sent. Our team will look into it.',
    onSuccess,
  });
