import { CalendarError } from '../../ports/calendar';

interface GoogleFailure {
  response?: { status?: number; data?: { error?: string | { errors?: { reason?: string }[] } } };
}

const limits = ['rateLimitExceeded', 'userRateLimitExceeded', 'quotaExceeded'];

export const statusOf = (error: unknown): number => (error as GoogleFailure).response?.status ?? 0;

export function toCalendarError(error: unknown): CalendarError {
  const status = statusOf(error);
  const detail = (error as GoogleFailure).response?.data?.error;
  // The token endpoint names its error in a string, and Calendar in a list.
  const reason = typeof detail === 'string' ? detail : (detail?.errors?.[0]?.reason ?? '');
  if (status === 401 || reason === 'invalid_grant' || reason === 'insufficientPermissions')
    return new CalendarError('grant');
  const temporary = status === 0 || status === 429 || status >= 500 || limits.includes(reason);
  return new CalendarError(temporary ? 'temporary' : 'permanent');
}
