import type { AccountTables } from './accounts';
import type { CalendarTables } from './calendar';
import type { DiaryTables } from './diary';
import type { PatientTables } from './patients';
import type { PlumbingTables } from './plumbing';
import type { PracticeTables } from './practice';

export interface Tables
  extends AccountTables,
    PracticeTables,
    PatientTables,
    DiaryTables,
    PlumbingTables,
    CalendarTables {}
