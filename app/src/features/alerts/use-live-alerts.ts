import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { followChanges } from '../../lib/live';
import { useProfile } from '../../lib/practice';
import { openPractice } from '../../lib/session';
import { log } from '../../platform/log';
import { notifications } from '../../platform/notifications';
import { registerDevice } from './queries';

/** An appointment of another practice, to show once that practice has opened. */
let waitingId: string | undefined;

/** Keeps the app current, shows pushes as notifications, and opens the appointment of one that is tapped. */
export function useLiveAlerts(): void {
  const { id: openId } = useProfile();
  const navigation =
    useNavigation<NavigationProp<{ Main: { screen: 'Appointment'; params: { id: string } } }>>();
  useEffect(() => {
    const show = (id: string): void => navigation.navigate('Main', { screen: 'Appointment', params: { id } });
    if (waitingId) show(waitingId);
    waitingId = undefined;
    const stops = [
      followChanges((event) => {
        if (event.type !== 'push') return;
        const target = { appointmentId: event.appointmentId, professionalId: openId };
        notifications
          .show({ id: event.pushId, title: event.title, body: event.body, target })
          .catch(log.warn);
      }),
      notifications.onPushToken((pushToken) => registerDevice(pushToken).catch(log.warn)),
      notifications.onOpen(({ appointmentId, professionalId }) => {
        if (professionalId === openId) return show(appointmentId);
        waitingId = appointmentId;
        openPractice(professionalId);
      }),
    ];
    return () => {
      for (const stop of stops) stop();
    };
  }, [openId, navigation]);
}
