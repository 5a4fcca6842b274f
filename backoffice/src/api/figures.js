import { keepPreviousData } from '@tanstack/react-query';
import { getFiguresExportName } from '@towfolk/domain/figures';
import { downloadFile, livePages, liveQuery } from './client';

// Each of these sums a whole period, so it reloads on mount and focus, not on every staff event.
const disableLiveUpdates = (options) => ({
  ...options,
  queryKey: options.queryKey.slice(1),
  refetchInterval: false,
});

export const figuresQuery = (params) => disableLiveUpdates(liveQuery('/figures', params));

export const cityFiguresQuery = (params) => ({
  ...disableLiveUpdates(livePages('/figures/cities', params)),
  placeholderData: keepPreviousData,
});

export const cityAlertsQuery = (params) => disableLiveUpdates(livePages('/city-alerts', params));

export const downloadFigures = (params) =>
  downloadFile('/figures/export', params, getFiguresExportName(params));
