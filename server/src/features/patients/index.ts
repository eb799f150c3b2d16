import type { Feature } from '../../infra/context';
import { routes } from './routes';

export { logConsents } from './consents';
export { admitPatient, type Recognition, recognisePatient } from './recognise';
export { erasePatient, updatePatient } from './save';
export { getPatient, patchPatient } from './store';
export { viewPatient } from './view';

export const patients: Feature = { routes };
