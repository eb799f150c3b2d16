import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export interface LoggedMail {
  to: string;
  subject: string;
  text: string;
}

export const readMailLog = (dataDir: string, address: string): LoggedMail[] =>
  readFileSync(join(dataDir, 'mail.log'), { encoding: 'utf8', flag: 'a+' })
    .split('\n')
    .slice(0, -1)
    .map((line): LoggedMail => JSON.parse(line))
    .filter(({ to }) => to === address);
