import type { EdgeInsets } from 'react-native-safe-area-context';

import type { BillingOutcome } from '../fake-billing';

/** A test sets these before the bundle loads. */
declare global {
  var DAYTILE_API_URL: string | undefined;
  var DAYTILE_IS_MAP_AVAILABLE: boolean | undefined;
  var DAYTILE_SAFE_AREA_INSETS: Partial<EdgeInsets> | undefined;
  var DAYTILE_BILLING_OUTCOME: BillingOutcome | undefined;
}
