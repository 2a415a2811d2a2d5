/* eslint-env browser */

/** Resolves once images have loaded and the DOM is unchanged for three frames. */
export function waitForStableLayout(page) {
  return page.evaluate(async () => {
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    while (stableFrameCount < 3) {
      await new Promise(requestAnimationFrame);
      // Paper's browser build fades colours with CSS transitions.
      document
        .getAnimations()
        .filter(animation => animation.transitionProperty)
        .forEach(transition => transition.finish());
      // A lazy image far outside the window would never load.
      document
        .querySelectorAll('img[loading=lazy]')
        .forEach(image => (image.loading = 'eager'));
      const isLoaded = [...document.images].every(image => image.complete);
      stableFrameCount = isLoaded ? stableFrameCount + 1 : 0;
    }
    observer.disconnect();
  });
}

/**
 * Presses `locator` once it is enabled, visible and uncovered. As on a phone,
 * the press reaches it even if the layout moves meanwhile. A mouse click is
 * lost when the header collapses between its down and up events.
 */
export async function pressElement(locator) {
  // Playwright would scroll the list on each retry while the screen is guarded.
  await locator
    .page()
    .waitForFunction(
      element => getComputedStyle(element).pointerEvents !== 'none',
      await locator.elementHandle(),
    );
  await locator.click({trial: true});
  await locator.dispatchEvent('click');
}

/**
 * Scrolls the topmost scroll view down by most of its height, or to the top.
 * Returns whether it moved.
 */
export async function scrollContent(page, direction) {
  const hasMoved = await page.evaluate(isDown => {
    const scrollView = [...document.querySelectorAll('#root div')].findLast(
      element =>
        element.scrollHeight > element.clientHeight &&
        getComputedStyle(element).overflowY === 'auto' &&
        !element.closest('[aria-hidden=true]'),
    );
    if (!scrollView) {
      return false;
    }
    const {scrollTop, clientHeight} = scrollView;
    scrollView.scrollTop = isDown ? scrollTop + clientHeight * 0.9 : 0;
    return scrollView.scrollTop !== scrollTop;
  }, direction === 'down');
  if (hasMoved) {
    await waitForStableLayout(page);
  }
  return hasMoved;
}

/** Changes an option of dev/preview/options.ts without a reload. */
export function setPreviewOption(page, name, value) {
  return page.evaluate(
    option => {
      const url = new URL(location.href);
      url.searchParams.set(option.name, option.value);
      history.replaceState(null, '', url);
    },
    {name, value},
  );
}
