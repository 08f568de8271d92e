import { writeFileSync } from 'node:fs';
import { format } from 'prettier';
import manifest from '../../package.json';
import { describeApi, OPENAPI_FILE } from './describe-api';

const json = JSON.stringify(await describeApi());
writeFileSync(OPENAPI_FILE, await format(json, { ...manifest.prettier, parser: 'json' }));
