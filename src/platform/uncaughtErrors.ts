interface RejectionTracking {
  allRejections: boolean;
  onUnhandled: (id: number, error: unknown) => void;
}

declare const HermesInternal: {
  enablePromiseRejectionTracker: (options: RejectionTracking) => void;
};

export function onUncaughtError(listener: (error: unknown) => void): () => void {
  let isListening = true;
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    try {
      listener(error);
    } finally {
      defaultHandler(error, isFatal);
    }
  });
  // A release build tracks no rejections until it is asked to, and cannot be asked to stop.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => isListening && listener(error),
  });

  return () => {
    isListening = false;
    ErrorUtils.setGlobalHandler(defaultHandler);
  };
}
