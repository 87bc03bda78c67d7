// The two modules that crashlytics.ts needs and that ship no types.

declare module 'react-native/Libraries/Core/ExceptionsManager' {
  type NativeReport = import('./scrubError').NativeReport;
  const ExceptionsManager: {
    unstable_setExceptionDecorator(decorate: (report: NativeReport) => NativeReport): void;
  };
  export default ExceptionsManager;
}

declare module 'promise/setimmediate/rejection-tracking' {
  const tracking: { disable(): void };
  export default tracking;
}
