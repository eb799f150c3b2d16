import { logger } from 'react-native-logs';

/** Give it ids and errors, never a patient's details. */
export const log = logger.createLogger({ severity: __DEV__ ? 'debug' : 'warn' });
