import { setMaxListeners } from 'node:events';
import { Agent } from 'node:http';

import axios from 'axios';

import { runCleanups } from '../cleanup';

// Every background job and request of a session listens to one signal, and Node warns above ten.
setMaxListeners(100);

// A kept-alive socket that a test's outage closed would fail the first request after the outage.
axios.defaults.httpAgent = new Agent({ keepAlive: false });

afterEach(runCleanups);
