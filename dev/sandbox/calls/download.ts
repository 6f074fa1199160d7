import { createReadStream, statSync } from 'node:fs';

import { realPath } from '../disk';
import { defineModule } from '../module';

export default defineModule({
  pages: {
    '/download'(account, url) {
      try {
        const path = realPath(account, url.searchParams.get('file') ?? '');
        return statSync(path).isFile() ? createReadStream(path) : null;
      } catch {
        return null;
      }
    },
  },
});
