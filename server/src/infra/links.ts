import type { Context } from './context';

type Linker = Pick<Context, 'settings' | 'keys'>;

export const pageUrl = ({ settings }: Linker, slug: string): string => `${settings.publicUrl}/${slug}`;

export const photoUrl = ({ settings }: Linker, photoId: string | null): string | null =>
  photoId && `${settings.publicUrl}/photos/${photoId}`;

export function manageLink(ctx: Linker, appointmentId: string): { manageToken: string; manageUrl: string } {
  const manageToken = ctx.keys.signId('manage', appointmentId);
  return { manageToken, manageUrl: `${ctx.settings.publicUrl}/manage/${manageToken}` };
}

export const managedAppointmentId = ({ keys }: Linker, manageToken: string): string | null =>
  keys.verifyId('manage', manageToken);
