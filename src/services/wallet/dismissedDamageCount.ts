import * as v from 'valibot';

import type { RecordDefinition } from '../storage/recordFormat';

export type RecordGroup = 'history' | 'favourites';

/** The number of damaged records that there were when the user last dismissed their notice. */
export const DISMISSED_DAMAGE_COUNT_RECORDS: Record<RecordGroup, RecordDefinition<number>> = {
  history: { name: 'dismissed-damage-count', parse: v.parser(v.number()) },
  favourites: { name: 'dismissed-favourites-damage-count', parse: v.parser(v.number()) },
};
