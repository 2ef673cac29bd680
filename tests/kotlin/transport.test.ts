import { resolve } from 'node:path';

import { beforeAll } from 'vitest';

import { describeTransportContract } from '../support/transportContract';
import { compileDriver, createKotlinTransport } from './kotlinTransport';

const JAR_PATH = resolve(import.meta.dirname, '../../.cache/kotlin/driver.jar');

beforeAll(() => compileDriver(JAR_PATH));

describeTransportContract(() => createKotlinTransport(JAR_PATH));
