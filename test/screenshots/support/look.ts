import { z } from 'zod';

import { inProject } from '@dev/commands/files';
import { phone } from '@dev/preview/chromium';

const chosen = z
  .object({
    HOSTKEEL_WIDTH: z.coerce.number().int().positive(),
    HOSTKEEL_LANGUAGE: z.enum(['en', 'es']),
    HOSTKEEL_TEXT_SCALE: z.coerce.number().positive(),
  })
  .partial()
  .parse(process.env);

export const look = {
  width: chosen.HOSTKEEL_WIDTH ?? phone.viewport.width,
  language: chosen.HOSTKEEL_LANGUAGE ?? 'en',
  textScale: chosen.HOSTKEEL_TEXT_SCALE ?? 1,
  /** Keeps each combination's pictures in a folder of their own. */
  suffix: ['', ...Object.values(chosen)].join('-'),
};

export const screenshotsFolder = inProject('screenshots');
