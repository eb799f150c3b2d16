import type { ImportOptions, ImportResult } from '@careslot/core/shapes/import';
import { api, asUpload, byId, reply, save } from '../../lib/api';
import { type Reply, useGet } from '../../lib/queries';

export type Choices = Partial<Omit<ImportOptions, 'dryRun'>>;

const send = (content: Blob, query: Partial<ImportOptions>) =>
  api().POST('/api/patients/import', { params: { query }, ...asUpload(content) });

export const previewImport = (content: Blob, choices: Choices): Promise<ImportResult> =>
  reply(send(content, { ...choices, dryRun: true }));

export const runImport = (content: Blob, choices: Choices): Promise<ImportResult> =>
  save(send(content, choices));

export const useImports = (): Reply<'/api/imports'>['items'] => useGet('/api/imports').data?.items ?? [];

export const undoImport = (id: string): Promise<{ removed: number; kept: number }> =>
  save(api().DELETE('/api/imports/{id}', byId(id)));
