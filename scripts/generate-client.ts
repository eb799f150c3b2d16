import { mkdir, writeFile } from 'node:fs/promises';
import openapiTypeScript, { astToString } from 'openapi-typescript';
import { routes } from '../server/src/app';
import { describeApi } from '../server/src/infra/http/openapi';

const folder = new URL('../app/src/lib/', import.meta.url);
const types = await openapiTypeScript(JSON.stringify(describeApi(routes)), {
  defaultNonNullable: false,
  silent: true,
});

await mkdir(folder, { recursive: true });
await writeFile(new URL('api.generated.ts', folder), astToString(types));
