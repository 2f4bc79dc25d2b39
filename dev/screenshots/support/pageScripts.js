// Functions that run inside the page.

/** Resolves once fonts and images have loaded and the DOM has stopped changing, or after 5 s. */
export async function waitUntilRendered() {
  const deadline = performance.now() + 5000;
  let hasChanged = true;
  const observer = new MutationObserver(() => {
    hasChanged = true;
  });
  observer.observe(document.body, { childList: true, subtree: true, attributeFilter: ["src"] });
  await document.fonts.ready;
  while (hasChanged && performance.now() < deadline) {
    hasChanged = [...document.images].some((image) => !image.complete && image.checkVisibility());
    await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), 350));
  }
  observer.disconnect();
}

/** Multiplies the size of the rendered text up to its limit, as the phone's text size setting does. */
export function scaleText(textScale) {
  const textElements = [
    ...document.querySelectorAll("[dir=auto], [dir=auto] span, input, textarea"),
  ];
  textElements.forEach((element) =>
    element.getAnimations().forEach((animation) => animation.cancel()),
  );
  if (textScale === 1) return;

  // React Native Web leaves these props out of the DOM, so they are read from React's tree.
  function getMaxScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber"));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  const styles = textElements.map((element) => {
    const scale = Math.min(textScale, getMaxScale(element));
    const scaleLength = (length) => length.replace(/[\d.]+/, (value) => value * scale);
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    return /ionicons/i.test(fontFamily)
      ? {}
      : { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) };
  });
  // An animation overrides styles without changing the attributes that React owns.
  textElements.forEach((element, index) => element.animate(styles[index], { fill: "forwards" }));
}
