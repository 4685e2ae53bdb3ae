/** Jest loads the app once for each test file, so the suites share this one. Select a suite with `-t NAME`. */
import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';

const SUITE_DIRECTORY = join(__dirname, 'features');

for (const fileName of readdirSync(SUITE_DIRECTORY)) {
  describe(basename(fileName, '.suite.tsx'), () => {
    jest.requireActual(join(SUITE_DIRECTORY, fileName));
  });
}
