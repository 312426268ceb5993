// Runs before each test file, since files share their worker's clock. It is that early so that a
// file's constants are instances of the same `Date` as its tests see.
import { vi } from 'vitest';

import { START } from './marketplace';

vi.setSystemTime(START);
