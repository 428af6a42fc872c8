// Runs after every install, so that other people's licence texts stay out of the repository.
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { collectLicences, DATA_FILE } from './collect';

mkdirSync(dirname(DATA_FILE), { recursive: true });
writeFileSync(DATA_FILE, JSON.stringify(collectLicences()));
