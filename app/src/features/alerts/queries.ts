import type { Alert } from '@careslot/core/shapes/alert';
import { Platform } from 'react-native';
import { api, byId, save } from '../../lib/api';
import { type Paged, useGet, usePaged } from '../../lib/queries';

export const useAlerts = (): Paged<Alert> => usePaged('/api/alerts');

export const useUnreadCount = (): number =>
  useGet('/api/alerts', { query: { limit: 1 } }).data?.unreadCount ?? 0;

export const markRead = (ids?: string[]): Promise<unknown> =>
  save(api().POST('/api/alerts/read', { body: { ids } }));

export const cancelAndOffer = (id: string): Promise<unknown> =>
  save(api().POST('/api/appointments/{id}/cancel-and-offer', byId(id)));

export const registerDevice = (pushToken: string): Promise<unknown> =>
  api().PUT('/api/device', { body: { pushToken, platform: Platform.OS === 'ios' ? 'ios' : 'android' } });
