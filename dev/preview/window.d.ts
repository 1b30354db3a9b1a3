import type { PushPermission } from '../../src/services/push/types';

declare global {
  interface Window {
    /** Set by the end-to-end harness, whose workers share one build but not one API server. */
    puddlehopApiUrl?: string;
    /** The `fontScale` that `useWindowDimensions` reports after the next resize; 1 by default. */
    puddlehopFontScale?: number;
    /** The notification permission at launch; `undetermined` by default. */
    puddlehopPushPermission?: PushPermission;
    /** Opens a link in the running app. */
    puddlehopOpenUrl?: (url: string) => void;
    /** Taps a notification whose `data.path` is `path`. */
    puddlehopTapNotification?: (path: string) => void;
  }
}
