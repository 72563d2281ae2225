import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';

import { port, projectRoot } from './environment';

createServer(sirv(path.join(projectRoot, 'dev/dist'), { etag: true })).listen(port, 'localhost');
