import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../../infra/database/database';

export interface Due {
  lastVisitId: string;
  patientId: string;
  patientName: string;
  serviceId: string;
  serviceName: string;
  lastVisitAt: Date;
  invitedAt: Date | null;
  /** The page lists the service, so that an invitation has somewhere to lead. */
  bookable: boolean;
}

export const dueAt = sql`(a.start_at + make_interval(months => s.recall_months))`;

/**
 * Patients whose last completed visit of a service lies further back than its return interval, and who have
 * nothing booked. The most recently due come first.
 */
export async function findDue(
  db: Db,
  professionalId: string,
  now: Date,
  which: RawBuilder<unknown>,
  limit: number | null = null,
): Promise<Due[]> {
  const { rows } = await sql<Due>`
    select a.id as last_visit_id, a.patient_id, p.name as patient_name, s.id as service_id, s.name as service_name,
      a.start_at as last_visit_at, r.invited_at, not s.staff_only as bookable
    from services s
    join appointments a on a.professional_id = s.professional_id and a.service_id = s.id and a.status = 'completed'
    join patients p on p.id = a.patient_id
    left join recalls r on r.appointment_id = a.id
    where s.professional_id = ${professionalId} and s.active and ${dueAt} <= ${now} and ${which}
      and not exists (
        select from appointments later
        where later.patient_id = a.patient_id and later.start_at > a.start_at and (
          (later.service_id = s.id and later.status in ('completed', 'confirmed'))
          or (later.status = 'confirmed' and later.start_at > ${now})))
    order by a.start_at desc, a.id desc limit ${limit}`.execute(db);
  return rows;
}
