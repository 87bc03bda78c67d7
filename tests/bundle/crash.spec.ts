import { expect, test } from './fixtures';

test('a fatal error reaches Crashlytics with its type and frames, not its message', async ({
  app,
  device,
}) => {
  app.realm.evaluate(
    `function loadPrices() { throw new TypeError('key=SECRET'); }; setTimeout(() => loadPrices())`,
  );
  await app.wait();

  expect(device.crashReports).toContainEqual(
    expect.objectContaining({
      message: 'TypeError',
      frames: expect.arrayContaining([expect.objectContaining({ fn: 'loadPrices' })]),
    }),
  );
  // React Native then ends the app with a native crash, which Crashlytics also reads.
  const errors = device.errors.splice(0);
  expect(JSON.parse(errors.at(-1))).toMatchObject({ isFatal: true, message: 'TypeError' });
  expect(JSON.stringify([device.crashReports, errors])).not.toContain('SECRET');
});
