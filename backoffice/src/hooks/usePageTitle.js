import { useDocumentTitle } from '@mantine/hooks';

export const usePageTitle = (title) => useDocumentTitle(`${title} · Towfolk back office`);
