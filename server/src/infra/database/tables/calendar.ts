export interface CalendarTables {
  calendarLinks: {
    professionalId: string;
    state: 'connected' | 'error' | 'disconnected';
    busyRefreshedAt: Date | null;
  };
  busyBlocks: { professionalId: string; startAt: Date; endAt: Date };
}
