import path from 'node:path';

import { getMockContext } from 'expo-router/testing-library';

// Despite its name, this lists the real route files, as Metro's `require.context` does.
export const routeContext = getMockContext(path.relative(process.cwd(), `${__dirname}/../src/app`));
