declare global {
  interface Window {
    /** Set by the end-to-end harness, whose workers share one build but not one API server. */
    puddlehopApiUrl?: string;
  }
}

export {};
