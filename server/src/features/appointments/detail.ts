import type { AppointmentDetail } from '@careslot/core/shapes/appointment';
import { sql } from 'kysely';
import type { Context } from '../../infra/context';
import { found } from '../../infra/errors';
import type { Caller } from '../../infra/http/caller';
import { manageLink } from '../../infra/links';
import { formatInstant } from '../../infra/zones';
import { selectListed, viewAppointment } from './view';

const history = sql<AppointmentDetail['history']>`(
  select coalesce(json_agg(json_build_object(
    'action', h.action, 'actor', h.actor, 'actorEmail', accounts.email,
    'previousStartAt', h.previous_start_at, 'at', h.at) order by h.id), '[]')
  from appointment_history h left join accounts on accounts.id = h.account_id
  where h.appointment_id = a.id)`;

export async function readDetail(ctx: Context, caller: Caller, id: string): Promise<AppointmentDetail> {
  const row = found(
    await selectListed(ctx.db, caller.practice.id)
      .leftJoin('locations as l', 'l.id', 'a.locationId')
      .select(['l.isOnline', 'l.meetingUrl as locationMeetingUrl', history.as('history')])
      .where('a.id', '=', id)
      .executeTakeFirst(),
  );
  const local = (instant: string): string => formatInstant(new Date(instant), caller.practice.timezone);
  return {
    ...viewAppointment(caller, row),
    ...manageLink(ctx, row.id),
    meetingUrl: row.isOnline ? row.locationMeetingUrl : null,
    extraPhone: row.extraPhone,
    extraEmail: row.extraEmail,
    history: row.history.map((entry) => ({
      ...entry,
      previousStartAt: entry.previousStartAt && local(entry.previousStartAt),
      at: local(entry.at),
    })),
  };
}
