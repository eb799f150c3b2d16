import { DeliveryError, unreachable } from '../../ports/delivery-error';

const temporary = [1, 2, 4, 80007, 130429, 131000, 131016, 131056, 131057, 133004];
const aboutTemplate = [132001, 132007, 132015, 132016];
const forOperator = [0, 3, 10, 190, 368, 131005, 131031, 131042, 131048, 133010];

/** Only the code tells: even throttling arrives as HTTP 400. */
export function errorFor(code: number | undefined): DeliveryError {
  if (code === undefined || temporary.includes(code)) return unreachable();
  if (aboutTemplate.includes(code)) return new DeliveryError('template', false);
  return new DeliveryError(forOperator.includes(code) ? 'provider_set_up' : 'refused', false);
}
