/** Returns the page position of the `[x, y]` fractions of `locator`'s box, once it takes touches. */
export async function getPointIn(locator, [fractionX, fractionY] = [0.5, 0.5]) {
  await locator.waitFor();
  await locator.page().getByTestId("double-tap-guard").first().waitFor({ state: "detached" });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width * fractionX, y: y + height * fractionY };
}

export async function dragPointer(page, start, end) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 12 });
  await page.mouse.up();
}

/** Drags between two `[x, y]` fractions of `locator`'s box. */
export async function dragWithin(locator, start, end) {
  await dragPointer(
    locator.page(),
    await getPointIn(locator, start),
    await getPointIn(locator, end),
  );
}
