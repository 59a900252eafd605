const IDLE_MS = 200;
/** A spinner or a ticking figure changes the page forever. */
const TIMEOUT_MS = 1200;

function waitForLastMutation(): Promise<void> {
  return new Promise((resolve) => {
    let idleTimer = setTimeout(stopObserving, IDLE_MS);
    const observer = new MutationObserver(() => {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(stopObserving, IDLE_MS);
    });
    function stopObserving(): void {
      observer.disconnect();
      resolve();
    }
    observer.observe(document, { subtree: true, childList: true, attributes: true });
    setTimeout(stopObserving, TIMEOUT_MS);
  });
}

/** Resolves once the DOM has stopped changing, its images have loaded and its finite CSS animations have ended. */
export async function waitForIdle(): Promise<void> {
  await document.fonts.ready;
  await waitForLastMutation();
  const imageLoads = Promise.allSettled([...document.images].map((image) => image.decode()));
  await Promise.race([imageLoads, new Promise((resolve) => setTimeout(resolve, TIMEOUT_MS))]);
  for (const animation of document.getAnimations()) {
    if (animation.effect?.getComputedTiming().endTime !== Infinity) animation.finish();
  }
}
