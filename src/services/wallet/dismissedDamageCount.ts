import * as v from 'valibot';

import type { RecordDefinition } from '../storage/recordFormat';

/** The number of damaged records that there were when the user last dismissed their notice. */
export const DISMISSED_DAMAGE_COUNT_RECORD: RecordDefinition<number> = {
  name: 'dismissed-damage-count',
  parse: v.parser(v.number()),
};
