import { getTaxExportName } from '@towfolk/domain/tax';
import { downloadFile, livePages, post, put } from './client';

export const taxRatesQuery = livePages('/tax-rates');
export const ledgerBalancesQuery = livePages('/ledger/balances');

export const saveTaxRate = ({ state, ...rate }) => put(`/tax-rates/${state}`, rate);
export const downloadTaxExport = (month) =>
  downloadFile('/tax-export', { month }, getTaxExportName(month));
export const lowerBalance = (id, reduction) => post(`/balances/${id}/lower`, reduction);
