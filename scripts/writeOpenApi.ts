import { writeFileSync } from 'node:fs';

import { describeApi } from './openApi';

writeFileSync('docs/openapi.json', `${JSON.stringify(describeApi(), null, '\t')}\n`);
