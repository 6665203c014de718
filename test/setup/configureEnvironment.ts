import { setMaxListeners } from 'node:events';

import { runCleanups } from '../cleanup';

// Every background job and request of a session listens to one signal, and Node warns above ten.
setMaxListeners(100);

afterEach(runCleanups);
