import type { Db } from '../infra/database/database';
import { publishEvents } from '../infra/events';
import type { Clock } from '../ports/clock';
import type { PushSender } from '../ports/push-sender';

/** Reaches the apps that are open, over the event stream. It can't wake a sleeping phone. */
export const createStreamPushSender = (db: Db, clock: Clock): PushSender => ({
  async send({ to, title, body, data: { appointmentId, pushId } }) {
    await publishEvents(db, to, clock.now(), [{ type: 'push', appointmentId, pushId, title, body }]);
    return 'sent';
  },
});
