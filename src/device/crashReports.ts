// Crashlytics has no browser SDK, so the preview reports nothing.

export function startCrashReports(): void {}

export function reportError(_error: unknown): void {}
