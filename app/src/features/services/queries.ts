import type { NewService, Service } from '@careslot/core/shapes/service';
import { api, byId, save } from '../../lib/api';

export const saveService = (id: string | undefined, body: NewService): Promise<Service> =>
  save(id ? api().PATCH('/api/services/{id}', { ...byId(id), body }) : api().POST('/api/services', { body }));

export const deactivateService = (id: string): Promise<unknown> =>
  save(api().PATCH('/api/services/{id}', { ...byId(id), body: { active: false } }));

export const deleteService = (id: string): Promise<unknown> =>
  save(api().DELETE('/api/services/{id}', byId(id)));
